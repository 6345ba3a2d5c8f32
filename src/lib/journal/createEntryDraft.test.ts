import { createAppLifecycle } from '@/lib/runtime/createAppLifecycle';
import { buildJournalEntry } from '@test/builders';
import { createTestDevice } from '@test/createTestDevice';

import { createEntryDraft } from './createEntryDraft';

const ENTRY = buildJournalEntry({ body: 'Stored' });

async function openDraft() {
  const device = createTestDevice({ journalEntries: [ENTRY] });
  const lifecycle = createAppLifecycle(device);
  await lifecycle.restartRuntime();
  const state = lifecycle.getValue();
  if (state.phase !== 'running') throw new Error(`phase must be running, received ${state.phase}`);
  const store = state.runtime.stores.journalEntries;
  await store.load();
  return {
    ...device,
    lifecycle,
    draft: createEntryDraft(device, store, ENTRY),
    readStoredBody: () => device.readStore('journalEntries')[0]?.body,
  };
}

test('saves 2 s after the last change', async () => {
  const { clock, draft, readStoredBody } = await openDraft();

  draft.setBody('Changed');
  await clock.advanceSeconds(2);

  expect(readStoredBody()).toBe('Changed');
});

test('each change restarts the 2 s delay', async () => {
  const { clock, draft, readStoredBody } = await openDraft();

  for (const body of ['First', 'Second']) {
    draft.setBody(body);
    await clock.advanceSeconds(1.9);
  }

  expect(readStoredBody()).toBe('Stored');
});

test.each([10, 20])('saves after %i s of continuous typing', async (durationSeconds) => {
  const { clock, draft, readStoredBody } = await openDraft();

  for (let second = 1; second <= durationSeconds; second += 1) {
    draft.setBody(`Second ${second}`);
    await clock.advanceSeconds(1);
  }

  expect(readStoredBody()).toBe(`Second ${durationSeconds}`);
});

test('a change that arrives in the background is saved without a delay', async () => {
  const { appState, clock, draft, readStoredBody } = await openDraft();
  appState.setStatus('background');

  draft.setBody('Dictated');
  await clock.advanceSeconds(0);

  expect(readStoredBody()).toBe('Dictated');
});

test('a save changes updatedAt and keeps createdAt', async () => {
  const { clock, draft, readStore } = await openDraft();

  draft.setBody('Changed');
  await clock.advanceSeconds(2);

  expect(readStore('journalEntries')).toEqual([
    { ...ENTRY, body: 'Changed', updatedAt: clock.getNow().toISOString() },
  ]);
});

test('an unchanged draft leaves the entry as it was', async () => {
  const { clock, draft, readStore } = await openDraft();
  await clock.advanceSeconds(60);

  draft.saveChanges();
  await clock.advanceSeconds(0);

  expect(readStore('journalEntries')).toEqual([ENTRY]);
});

test('a blank body does not replace the stored text', async () => {
  const { clock, draft, readStoredBody } = await openDraft();

  draft.setBody(' \n');
  await clock.advanceSeconds(10);

  expect(readStoredBody()).toBe('Stored');
});

test('an emptied entry is returned with its text from before the deletions', async () => {
  const { clock, draft } = await openDraft();

  for (const body of ['Stored, and more', 'Stored', 'S', '']) {
    draft.setBody(body);
    await clock.advanceSeconds(2);
  }

  expect(draft.deleteIfEmptied()).toMatchObject({ id: ENTRY.id, body: 'Stored, and more' });
});

test('a pending autosave does not restore a deleted entry', async () => {
  const { clock, draft, readStore } = await openDraft();
  draft.setBody('Changed');

  draft.deleteEntry();
  await clock.advanceSeconds(10);

  expect(readStore('journalEntries')).toEqual([]);
});

test('a pending autosave writes nothing after all data is deleted', async () => {
  const { clock, draft, lifecycle, storage } = await openDraft();
  draft.setBody('Changed');

  await lifecycle.deleteAllData();
  await clock.advanceSeconds(10);

  expect([...storage.values.keys()]).toEqual([]);
});

test('the entry returned for Undo ignores keys typed over a full selection', async () => {
  const { draft } = await openDraft();

  for (const body of ['a', 'ab', 'a', '']) draft.setBody(body);

  expect(draft.deleteIfEmptied()?.body).toBe('Stored');
});
