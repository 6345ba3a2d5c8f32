import fc from 'fast-check';
import * as v from 'valibot';

import { createFakeStorage } from '@dev/fakes/createFakeStorage';
import { deferNextCall } from '@test/deferNextCall';
import { flushPromises } from '@test/flushPromises';

import { createPersistentStore } from './createPersistentStore';
import { guardUnreadableKeys } from './guardUnreadableKeys';

const KEY = 'test.texts';

function createStore(storage) {
  return createPersistentStore(
    storage,
    { key: KEY, schema: v.array(v.string()), defaultData: [] },
    () => {},
  );
}

function appendText(store, text) {
  return store.update((texts) => [...texts, text]);
}

function readStoredTexts(storage) {
  return JSON.parse(storage.values.get(KEY)).data;
}

test('an absent key loads as the default data', async () => {
  const store = createStore(createFakeStorage());

  await store.load();

  expect(store.getValue()).toEqual({ status: 'ready', data: [] });
});

test('data is written with its format version', async () => {
  const storage = createFakeStorage();

  await appendText(createStore(storage), 'a');

  expect(storage.values.get(KEY)).toBe('{"version":1,"data":["a"]}');
});

test('any sequence of concurrent updates round-trips in order', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(fc.string({ unit: 'binary' })), async (texts) => {
      const storage = createFakeStorage();
      const store = createStore(storage);
      await Promise.all(texts.map((text) => appendText(store, text)));

      const reloadedStore = createStore(storage);
      await reloadedStore.load();

      expect(reloadedStore.getValue().data).toEqual(texts);
    }),
    { seed: 1 },
  );
});

test('an update before the first read applies to the stored data', async () => {
  const storage = createFakeStorage();
  await appendText(createStore(storage), 'a');

  await appendText(createStore(storage), 'b');

  expect(readStoredTexts(storage)).toEqual(['a', 'b']);
});

test('a slow write cannot overwrite a later one', async () => {
  const storage = createFakeStorage();
  const finishFirstWrite = deferNextCall(storage, 'setItem');
  const store = createStore(storage);
  const firstWrite = appendText(store, 'a');
  await flushPromises();
  const secondWrite = appendText(store, 'b');
  await flushPromises();

  finishFirstWrite();
  await Promise.all([firstWrite, secondWrite]);

  expect(readStoredTexts(storage)).toEqual(['a', 'b']);
});

test('an update that changes nothing writes nothing', async () => {
  const storage = createFakeStorage();

  await createStore(storage).update((texts) => texts);

  expect(storage.values.size).toBe(0);
});

test('a failed write keeps the change for the next write', async () => {
  const storage = createFakeStorage();
  const store = createStore(storage);
  storage.setWritesFailing(true);
  expect(await appendText(store, 'a')).toBe(false);
  storage.setWritesFailing(false);

  await appendText(store, 'b');

  expect(readStoredTexts(storage)).toEqual(['a', 'b']);
});

test.each([
  ['malformed JSON', '{"version":1,'],
  ['another structure', '{"version":1,"data":[1]}'],
  ['a newer version', '{"version":2,"data":["a"]}'],
])('a value with %s is never overwritten', async (_description, storedValue) => {
  const storage = createFakeStorage();
  storage.values.set(KEY, storedValue);
  const store = createStore(storage);

  await appendText(store, 'b');
  await store.close();

  expect(store.getValue().status).toBe('error');
  expect(storage.values.get(KEY)).toBe(storedValue);
});

test('null after a rejected read is an error, for a later store too', async () => {
  const storage = createFakeStorage();
  jest.spyOn(storage, 'getItem').mockRejectedValueOnce(new Error('Read failure'));
  const guardedStorage = guardUnreadableKeys(storage);
  await createStore(guardedStorage).load();
  const store = createStore(guardedStorage);

  await store.load();

  expect(store.getValue().status).toBe('error');
});

test('a retry recovers from a transient read failure', async () => {
  const storage = createFakeStorage();
  await appendText(createStore(storage), 'a');
  jest.spyOn(storage, 'getItem').mockRejectedValueOnce(new Error('Read failure'));
  const store = createStore(guardUnreadableKeys(storage));
  await store.load();

  await store.load();

  expect(store.getValue().data).toEqual(['a']);
});

test('reset leaves a readable store unchanged', async () => {
  const storage = createFakeStorage();
  const store = createStore(storage);
  await appendText(store, 'a');

  await store.reset();

  expect(readStoredTexts(storage)).toEqual(['a']);
});

test('close finishes earlier updates and ignores later ones', async () => {
  const storage = createFakeStorage();
  const store = createStore(storage);

  await Promise.all([appendText(store, 'a'), store.close(), appendText(store, 'b')]);

  expect(readStoredTexts(storage)).toEqual(['a']);
});
