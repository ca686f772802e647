// The real-time simulator's section of the control page, and its routes.
import { z } from 'zod';
import type { AppContext } from '../../src/appContext.js';
import { NotFoundError } from '../../src/errors/ApiError.js';
import { getTripRunKey } from '../../src/planner/timetable/RealtimeSnapshot.js';
import type { Api } from '../../src/routes/Api.js';
import { stopReferenceSchema } from '../../src/routes/transit/schemas.js';
import { getDepartureBoard } from '../../src/services/transit/departures.js';
import { requireTimetable } from '../../src/services/transit/timetableStore.js';
import { html, type Html } from '../../src/views/html.js';
import { renderChoice } from '../controlPage.js';
import {
  createSimulatorState,
  FEED_MODES,
  type SimulatorState,
} from './realtimeSimulator.js';

const changeSchema = stopReferenceSchema.extend({
  change: z.enum(['delay', 'cancel', 'alert']),
  /** Counts the stop's next departures from 1. */
  rowNumber: z.coerce.number().int().min(1).default(1),
  delayMinutes: z.coerce.number().int().min(-60).max(180).default(5),
});

function applyChange(
  context: AppContext,
  state: SimulatorState,
  { stopId, change, rowNumber, delayMinutes }: z.infer<typeof changeSchema>
) {
  const board = getDepartureBoard(context, stopId);
  if (change === 'alert') {
    state.alertStopIds.add(board.stop.id);
    return {};
  }
  const departure = board.items[rowNumber - 1];
  if (!departure) {
    throw new NotFoundError(
      'not_found',
      `rowNumber ${rowNumber} exceeds the ${board.items.length} departures of stopId ${stopId}`
    );
  }
  state.overrides.set(
    getTripRunKey(departure.tripIndex, departure.serviceDay),
    change === 'cancel' ? 'cancelled' : { delaySeconds: delayMinutes * 60 }
  );
  return { departureId: departure.id };
}

/** Each route answers once the server has polled the changed feeds. */
export function registerControlRoutes(
  api: Api,
  context: AppContext,
  state: SimulatorState
): void {
  api.post(
    '/transit/mode',
    { schema: { body: z.object({ mode: z.enum(FEED_MODES) }) } },
    async ({ body }) => {
      state.mode = body.mode;
      await context.realtimeStore.refreshFeeds();
      return {};
    }
  );

  api.post(
    '/transit/changes',
    { schema: { body: changeSchema } },
    async ({ body }) => {
      const result = applyChange(context, state, body);
      await context.realtimeStore.refreshFeeds();
      return result;
    }
  );

  api.post('/transit/reset', async () => {
    Object.assign(state, createSimulatorState());
    await context.realtimeStore.refreshFeeds();
    return {};
  });
}

function renderStopOptions({ timetableStore }: AppContext): Html[] {
  return requireTimetable(timetableStore)
    .stopDirectory.entries.toSorted((left, right) =>
      left.name.localeCompare(right.name, 'ro')
    )
    .map(
      ({ id, name, towards }) =>
        html`<option value="${id}">
          ${name}${towards && ` → ${towards}`}
        </option>`
    );
}

export function renderControls(
  context: AppContext,
  state: SimulatorState
): Html {
  return html`<h2>Live departures</h2>
    ${renderChoice({
      path: '/dev/transit/mode',
      name: 'mode',
      values: FEED_MODES,
      selectedValue: state.mode,
    })}
    <form action="/dev/transit/changes">
      <label
        >Stop
        <select name="stopId">
          ${renderStopOptions(context)}
        </select></label
      >
      <label
        >Row <input name="rowNumber" type="number" value="1" min="1" max="10"
      /></label>
      <label
        >Minutes
        <input name="delayMinutes" type="number" value="5" min="-60" max="180"
      /></label>
      <button name="change" value="delay">Delay</button>
      <button name="change" value="cancel">Cancel trip</button>
      <button name="change" value="alert">Add alert</button>
    </form>
    <form action="/dev/transit/reset">
      <button>
        Undo all changes (${state.overrides.size + state.alertStopIds.size})
      </button>
    </form>`;
}
