import { createObservable, type Observable } from '@/lib/createObservable';
import type { PersistentStore } from '@/lib/storage/createPersistentStore';
import type { JournalEntry } from '@/lib/storage/schemas';
import { createTimer } from '@/lib/time/createTimer';
import type { Services } from '@/services/Services';

import { upsertEntry } from './journalEntries';

const DEBOUNCE_MILLISECONDS = 2000;
const MAX_WAIT_MILLISECONDS = 10_000;

/** The entry in the editor. It saves itself, but never replaces stored text with a blank body. */
export interface EntryDraft {
  createdAt: string;
  body: Observable<string>;
  promptId: Observable<string | null>;
  setBody: (body: string) => void;
  setPromptId: (promptId: string | null) => void;
  /** Saves now instead of waiting for the autosave. */
  saveChanges: () => void;
  /** Removes the entry from the store. The draft saves nothing afterwards. */
  deleteEntry: () => void;
  /** Deletes a stored entry whose body is now blank, and returns it as it was for Undo. */
  deleteIfEmptied: () => JournalEntry | null;
}

export function createEntryDraft(
  { appState, clock }: Services,
  store: PersistentStore<JournalEntry[]>,
  initialEntry: JournalEntry,
): EntryDraft {
  const body = createObservable(initialEntry.body);
  const promptId = createObservable(initialEntry.promptId);
  const debounceTimer = createTimer(clock, saveChanges);
  const maxWaitTimer = createTimer(clock, saveChanges);
  /** Holding Backspace shortens the body in many steps, and Undo reverts all of them. */
  let bodyBeforeDeletions = initialEntry.body;
  let hasUnsavedChanges = false;
  let isDeleted = false;

  function isBlank(): boolean {
    return body.getValue().trim() === '';
  }

  function isStored(): boolean {
    return store.getValue().data?.some(({ id }) => id === initialEntry.id) ?? false;
  }

  function buildEntry(entryBody: string): JournalEntry {
    const updatedAt = clock.getNow().toISOString();
    return { ...initialEntry, updatedAt, promptId: promptId.getValue(), body: entryBody };
  }

  function scheduleSave(): void {
    if (!hasUnsavedChanges) maxWaitTimer.restart(MAX_WAIT_MILLISECONDS);
    debounceTimer.restart(DEBOUNCE_MILLISECONDS);
    hasUnsavedChanges = true;
    // Dictation and autocorrect can finish as the app leaves, and a suspended app runs no timer.
    if (appState.getStatus() !== 'active') saveChanges();
  }

  function saveChanges(): void {
    if (!hasUnsavedChanges) return;
    hasUnsavedChanges = false;
    debounceTimer.cancel();
    maxWaitTimer.cancel();
    if (isDeleted || isBlank()) return;
    const entry = buildEntry(body.getValue());
    void store.update((entries) => upsertEntry(entries, entry));
  }

  function deleteEntry(): void {
    isDeleted = true;
    void store.update((entries) => entries.filter(({ id }) => id !== initialEntry.id));
  }

  return {
    createdAt: initialEntry.createdAt,
    body,
    promptId,
    saveChanges,
    deleteEntry,
    setBody: (nextBody) => {
      const isDeletion = nextBody.length < body.getValue().length;
      // Keys typed over a full selection must not become all that Undo restores.
      const isFragment = nextBody.length < bodyBeforeDeletions.length / 2;
      body.setValue(nextBody);
      if (!isDeletion && !isFragment && !isBlank()) bodyBeforeDeletions = nextBody;
      scheduleSave();
    },
    setPromptId: (nextPromptId) => {
      promptId.setValue(nextPromptId);
      scheduleSave();
    },
    deleteIfEmptied: () => {
      if (!isBlank() || !isStored()) return null;
      deleteEntry();
      return buildEntry(bodyBeforeDeletions);
    },
  };
}
