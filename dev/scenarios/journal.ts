import { MAX_JOURNAL_BODY_LENGTH } from '@/constants/limits';

import { buildInsteadItems, buildJournalEntry, CORRUPT_VALUE, getPastTime } from './builders';
import { buildTwoWeeksState } from './buildTwoWeeksState';
import type { Scenario } from './Scenario';

const ENTRY_BODY =
  'Mostly I was just tired, not curious.\n\nI picked the phone up three times while the pasta cooked. The third time I noticed that what I wanted was to sit down.\n\n';

const LONG_LIST_TEXTS = [
  'Walk to the end of the road without headphones, and see what is in bloom',
  'اشرب كوب شاي',
  ...Array.from({ length: 18 }, (_, index) => `Read chapter ${index + 1}`),
];

export const JOURNAL_SCENARIOS = {
  'journal-with-prompt': {
    buildState: (now) => ({ journalEntries: [buildJournalEntry(now, ENTRY_BODY, 'need')] }),
  },
  'journal-near-limit': {
    buildState: (now) => ({
      journalEntries: [
        buildJournalEntry(
          getPastTime(now, 400, '22:10'),
          ''.padEnd(MAX_JOURNAL_BODY_LENGTH - 120, ENTRY_BODY),
          'set-down',
        ),
      ],
    }),
  },
  'journal-locked': {
    buildState: (now) => ({
      ...buildTwoWeeksState(now),
      settings: { journalLockEnabled: true },
      phone: { authenticationResult: 'rejected' },
    }),
  },
  'journal-loading': { buildState: () => ({ phone: { loadingStoreNames: ['journalEntries'] } }) },
  'unreadable-journal': { buildState: () => ({ rawValues: { journalEntries: CORRUPT_VALUE } }) },
  'long-instead-list': {
    buildState: (now) => ({ insteadItems: buildInsteadItems(now, LONG_LIST_TEXTS) }),
  },
  'unreadable-instead-list': { buildState: () => ({ rawValues: { insteadItems: CORRUPT_VALUE } }) },
} satisfies Record<string, Scenario>;
