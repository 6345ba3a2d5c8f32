import { buildPauseEvent, buildUnlock } from '@test/builders';
import { createTestDevice } from '@test/createTestDevice';
import { flushPromises } from '@test/flushPromises';

import { createStores } from '@/lib/storage/createStores';

import { deleteAllHistory, deleteHistoryRecord } from './historyDeletion';

async function loadStores(options) {
  const device = createTestDevice(options);
  const { stores } = createStores(device.storage);
  await stores.pauseEvents.load();
  return { stores, readStore: device.readStore };
}

test('undoing keeps an event that was appended after the deletion', async () => {
  const { stores, readStore } = await loadStores({ pauseEvents: [buildPauseEvent({ id: 'old' })] });
  const undoDeletion = deleteHistoryRecord(stores, stores.pauseEvents.getValue().data[0]);
  await stores.pauseEvents.update((events) => [...events, buildPauseEvent({ id: 'new' })]);

  undoDeletion();
  await flushPromises();

  expect(readStore('pauseEvents').map(({ id }) => id)).toEqual(['old', 'new']);
});

test('undoing does not duplicate an event that was stored again', async () => {
  const event = buildPauseEvent({ outcome: 'dismissed' });
  const { stores, readStore } = await loadStores({ pauseEvents: [event] });
  const undoDeletion = deleteHistoryRecord(stores, stores.pauseEvents.getValue().data[0]);
  await stores.pauseEvents.update(() => [{ ...event, outcome: 'put_down' }]);

  undoDeletion();
  await flushPromises();

  expect(readStore('pauseEvents')).toMatchObject([{ id: event.id, outcome: 'put_down' }]);
});

test('deleting all history keeps only the active Unlocks', async () => {
  const unlocks = ['expired', 'active', 'cancelled'].map((state) => buildUnlock({ state }));
  const { stores, readStore } = await loadStores({ unlocks });

  deleteAllHistory(stores);
  await flushPromises();

  expect(readStore('unlocks')).toMatchObject([{ state: 'active' }]);
});

test('deleting all history also empties an unreadable store', async () => {
  const { stores, readStore } = await loadStores({ pauseEvents: [{ id: 'malformed' }] });

  deleteAllHistory(stores);
  await flushPromises();

  expect(readStore('pauseEvents')).toEqual([]);
});
