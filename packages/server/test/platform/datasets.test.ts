import { describe, expect } from 'vitest';
import { createDatasetStore } from '../../src/services/city/createDatasetStore.js';
import {
  publishDataset,
  readDataset,
} from '../../src/services/city/datasets.js';
import { it } from '../support/fixtures.js';

const DATASET = { name: 'example', formatVersion: 1 };

describe('city datasets', () => {
  it('keep typed arrays', async ({ server }) => {
    await publishDataset(server.database, DATASET, Int32Array.of(1, -2));

    const dataset = await readDataset(server.database, DATASET);

    expect(dataset.content).toEqual(Int32Array.of(1, -2));
  });

  it('refuse another format version', async ({ server }) => {
    await publishDataset(server.database, { ...DATASET, formatVersion: 2 }, []);

    await expect(readDataset(server.database, DATASET)).rejects.toThrow(
      'Dataset example has formatVersion 2, expected 1'
    );
  });

  it('are built once per imported version', async ({ server }) => {
    const builtContents = [];
    const store = createDatasetStore(server, DATASET, content =>
      builtContents.push(content)
    );

    await publishDataset(server.database, DATASET, 'first');
    await store.refreshValue();
    await store.refreshValue();
    await publishDataset(server.database, DATASET, 'second');
    await store.refreshValue();

    expect(builtContents).toEqual(['first', 'second']);
  });
});
