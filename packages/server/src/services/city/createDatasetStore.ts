import type { BackgroundService, ServiceContext } from '../context.js';
import { createPoller } from '../createPoller.js';
import { readDataset, type DatasetType } from './datasets.js';

const POLL_INTERVAL_MS = 5000;

export interface DatasetStore<Value> extends BackgroundService {
  /** Returns undefined until the dataset has been imported. */
  getValue(): Value | undefined;
  /** Loads a newly imported version now instead of at the next poll. */
  refreshValue(): Promise<void>;
}

/** Keeps `buildValue` of the dataset's current version in memory. */
export function createDatasetStore<Content, Value>(
  { database, logger }: Pick<ServiceContext, 'database' | 'logger'>,
  datasetType: DatasetType<Content>,
  buildValue: (content: Content) => Value
): DatasetStore<Value> {
  let current: { version: string; value: Value } | undefined;
  let lastRefresh = Promise.resolve();

  async function loadNewVersion() {
    const dataset = await readDataset(database, datasetType, current?.version);
    if (!dataset) return;
    current = { version: dataset.version, value: buildValue(dataset.content) };
    logger.info(`Loaded dataset ${datasetType.name} ${dataset.version}`);
  }

  // Loads run in sequence, so an older version never replaces a newer one.
  function refreshValue() {
    lastRefresh = lastRefresh.then(loadNewVersion, loadNewVersion);
    return lastRefresh;
  }

  const poller = createPoller({
    name: `dataset ${datasetType.name}`,
    logger,
    runPoll: refreshValue,
    getIntervalMs: () => POLL_INTERVAL_MS,
  });

  return {
    getValue: () => current?.value,
    refreshValue,
    async startService() {
      await refreshValue();
      await poller.startService();
    },
    stopService: () => poller.stopService(),
  };
}
