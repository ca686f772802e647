import { createTestDevice } from '../../../test/device/createTestDevice';
import { createPersistedStore } from '../createPersistedStore';

const OPTIONS = { key: 'counter', version: 1, initialState: { count: 0 } };

function createStorageWithCount(count: number) {
  const { storage } = createTestDevice();
  createPersistedStore(storage, OPTIONS).setState({ count });
  return storage;
}

it('restores its state synchronously', () => {
  const store = createPersistedStore(createStorageWithCount(3), OPTIONS);

  expect(store.getState()).toEqual({ count: 3 });
});

it('migrates the state of an earlier version', () => {
  const store = createPersistedStore(createStorageWithCount(3), {
    ...OPTIONS,
    version: 2,
    migrateState: state => ({ count: state.count * 10 }),
  });

  expect(store.getState()).toEqual({ count: 30 });
});

it('discards another version when there is no migration', () => {
  const store = createPersistedStore(createStorageWithCount(3), {
    ...OPTIONS,
    version: 2,
  });

  expect(store.getState()).toEqual({ count: 0 });
});

it('starts with the initial state when storage is corrupt', () => {
  const { storage } = createTestDevice();
  storage.setItem('counter', '{"state":');

  expect(createPersistedStore(storage, OPTIONS).getState()).toEqual({
    count: 0,
  });
});
