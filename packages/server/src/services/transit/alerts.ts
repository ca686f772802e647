// Selects the service alerts that concern the riders waiting at one stop.
import type { Language, Localized } from '../../config/language.js';
import { SECOND_MS } from '../../helpers/time.js';
import type {
  AlertMessage,
  EntitySelector,
  FeedEntity,
  TranslatedString,
} from '../../integrations/gtfsRealtime/feedMessage.js';
import type { Departure } from '../../planner/departures/findDepartures.js';
import type {
  StopDirectory,
  StopEntry,
} from '../../planner/departures/stopDirectory.js';
import type { Route } from '../../planner/timetable/Timetable.js';

interface ServiceAlert {
  id: string;
  title: Localized<string>;
  description: Localized<string> | null;
}

interface AlertQuery {
  stopDirectory: StopDirectory;
  stop: StopEntry;
  departures: Departure[];
  time: Date;
}

/** A missing language takes the untagged translation, or else the first one. */
function localizeText({ translation = [] }: TranslatedString = {}) {
  const fallback = translation.find(item => !item.language) ?? translation[0];
  if (!fallback?.text) return null;
  const selectText = (language: Language) =>
    translation.find(
      item => item.language?.toLowerCase().split('-')[0] === language
    )?.text || fallback.text;
  return { ro: selectText('ro'), en: selectText('en') };
}

function isActive({ activePeriod = [{}] }: AlertMessage, time: Date): boolean {
  const seconds = time.getTime() / SECOND_MS;
  return activePeriod.some(
    ({ start, end }) => seconds >= (start ?? 0) && seconds < (end || Infinity)
  );
}

function matchesRoute(selector: EntitySelector, route: Route): boolean {
  const { agencyId, routeId, routeType } = selector;
  return (
    (!agencyId || !route.agencyId || agencyId === route.agencyId) &&
    (!routeId || routeId === route.id) &&
    (routeType === undefined || routeType === route.type)
  );
}

function matchesStop(selector: EntitySelector, query: AlertQuery): boolean {
  const { stopId, trip } = selector;
  const { stop, stopDirectory, departures } = query;
  return (
    (!stopId || stopDirectory.entriesByStopId.get(stopId) === stop) &&
    (!trip || departures.some(({ tripId }) => tripId === trip.tripId)) &&
    stop.routes.some(route => matchesRoute(selector, route))
  );
}

function isRelevant(alert: AlertMessage, query: AlertQuery): boolean {
  const { informedEntity = [] } = alert;
  return (
    isActive(alert, query.time) &&
    informedEntity.some(selector => matchesStop(selector, query))
  );
}

/** An alert without a header takes its description as the title. */
export function selectAlerts(
  entities: FeedEntity[],
  query: AlertQuery
): ServiceAlert[] {
  return entities.flatMap(({ id, alert }) => {
    if (!alert || !isRelevant(alert, query)) return [];
    const [title, description = null] = [
      alert.headerText,
      alert.descriptionText,
    ]
      .map(text => localizeText(text))
      .filter(text => text !== null);
    return title ? { id, title, description } : [];
  });
}
