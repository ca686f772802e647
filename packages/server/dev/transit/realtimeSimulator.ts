// Serves GTFS-Realtime feeds for whichever timetable is loaded.
import type { FastifyReply } from 'fastify';
import type { AppContext } from '../../src/appContext.js';
import { addMilliseconds, MINUTE_MS } from '../../src/helpers/time.js';
import type { FeedEntity } from '../../src/integrations/gtfsRealtime/feedMessage.js';
import type { Api } from '../../src/routes/Api.js';
import { requireTimetable } from '../../src/services/transit/timetableStore.js';
import { encodeRealtimeFeed } from '../../test/support/encodeRealtimeFeed.js';
import {
  simulateTripUpdates,
  type TripCondition,
} from './simulateTripUpdates.js';

const STALE_AGE_MS = 5 * MINUTE_MS;

export const FEED_MODES = ['live', 'stale', 'down', 'corrupt'] as const;

export interface SimulatorState {
  mode: (typeof FEED_MODES)[number];
  /** Keyed by `getTripRunKey`. */
  overrides: Map<number, TripCondition>;
  alertStopIds: Set<string>;
}

export function createSimulatorState(): SimulatorState {
  return { mode: 'live', overrides: new Map(), alertStopIds: new Set() };
}

function createTranslations(ro: string, en: string) {
  return {
    translation: [
      { language: 'ro', text: ro },
      { language: 'en', text: en },
    ],
  };
}

function createAlert(stopId: string): FeedEntity {
  return {
    id: `roadworks-${stopId}`,
    alert: {
      informedEntity: [{ stopId }],
      headerText: createTranslations('Stație mutată', 'Stop moved'),
      descriptionText: createTranslations(
        'Din cauza lucrărilor, autobuzele opresc cu 50 m mai în față.',
        'Because of roadworks, buses stop 50 m further along the street.'
      ),
    },
  };
}

export function registerFeedRoutes(
  api: Api,
  { clock, timetableStore }: AppContext,
  state: SimulatorState
): void {
  function sendFeed(reply: FastifyReply, entities: FeedEntity[]) {
    if (state.mode === 'down') return reply.status(503).send();
    if (state.mode === 'corrupt') return reply.send('<h1>Maintenance</h1>');
    const ageMs = state.mode === 'stale' ? STALE_AGE_MS : 0;
    const createdAt = addMilliseconds(clock.getCurrentTime(), -ageMs);
    return reply
      .type('application/x-protobuf')
      .send(encodeRealtimeFeed(entities, createdAt));
  }

  api.get('/transit/trip-updates.pb', (_request, reply) => {
    const { timetable } = requireTimetable(timetableStore);
    const now = clock.getCurrentTime();
    return sendFeed(
      reply,
      simulateTripUpdates(timetable, now, state.overrides)
    );
  });

  api.get('/transit/alerts.pb', (_request, reply) =>
    sendFeed(reply, [...state.alertStopIds].map(createAlert))
  );
}
