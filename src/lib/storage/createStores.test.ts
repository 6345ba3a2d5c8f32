import { createFakeStorage } from '@dev/fakes/createFakeStorage';
import storesVersion1 from '@test/fixtures/stores-v1.json';

import { createStores } from './createStores';

test('every store at format version 1 loads without data loss', async () => {
  const storage = createFakeStorage();
  for (const [key, value] of Object.entries(storesVersion1))
    storage.values.set(key, JSON.stringify(value));
  const { stores } = createStores(storage);

  await Promise.all(Object.values(stores).map((store) => store.load()));

  expect(Object.values(stores).map((store) => store.getValue().data)).toEqual(
    Object.values(storesVersion1).map((value) => value.data),
  );
});

test("one store's successful write does not hide another's save error", async () => {
  const storage = createFakeStorage();
  const { stores, saveStatus } = createStores(storage);
  storage.setWritesFailing(true);
  await stores.journalEntries.update(() => []);
  storage.setWritesFailing(false);

  await stores.insteadItems.update(() => []);

  expect(saveStatus.isErrorVisible.getValue()).toBe(true);
});
