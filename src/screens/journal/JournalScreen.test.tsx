import { screen } from '@testing-library/react-native';
import { subDays } from 'date-fns/subDays';

import type { JournalEntry } from '@/lib/storage/schemas';
import { openTab, pressButton, typeText } from '@test/actions';
import { buildJournalEntry, START_TIME } from '@test/builders';
import { getListedFirstLines, openEntry, typeEntryBody, writeNewEntry } from '@test/journalActions';
import { renderApp } from '@test/renderApp';

function buildPastEntry(dayCount: number, body = `Day ${dayCount}`) {
  return buildJournalEntry({ createdAt: subDays(START_TIME, dayCount).toISOString(), body });
}

async function renderJournal(journalEntries: JournalEntry[]) {
  await renderApp({ journalEntries });
  await openTab('Journal');
}

test('entries are listed newest first by createdAt', async () => {
  const editedEntry = { ...buildPastEntry(3), updatedAt: START_TIME.toISOString() };

  await renderJournal([buildPastEntry(2), buildPastEntry(1), editedEntry]);

  expect(getListedFirstLines()).toEqual(['Day 1', 'Day 2', 'Day 3']);
});

test.each([
  [0, 'Today, 21:00'],
  [1, 'Yesterday, 21:00'],
  [2, 'Wednesday, 21:00'],
  [11, '2026'],
])('an entry from %i days ago shows "%s"', async (dayCount, expectedText) => {
  await renderJournal([buildPastEntry(dayCount)]);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('times follow the 12-hour setting', async () => {
  const app = await renderApp({ journalEntries: [buildPastEntry(0)] });
  app.locale.is24HourClockEnabled.setValue(false);

  await openTab('Journal');

  expect(screen.getByText('Today, 9:00 PM')).toBeOnTheScreen();
});

test('opening 3,000 entries renders one screen of rows', async () => {
  await renderJournal(Array.from({ length: 3000 }, (_, index) => buildPastEntry(index)));

  expect(getListedFirstLines()).toHaveLength(8);
});

describe('search', () => {
  beforeEach(() =>
    renderJournal([buildPastEntry(1, 'Rain\nSat in the Café'), buildPastEntry(2, 'Sun')]),
  );

  test('lists only the matching entries', async () => {
    await typeText('Search entries', 'CAFE');

    expect(getListedFirstLines()).toEqual(['Rain']);
  });

  test('shows the matching part of an entry', async () => {
    await typeText('Search entries', 'cafe');

    expect(screen.getByText('…Sat in the Café')).toBeOnTheScreen();
  });

  test('says when no entry matches', async () => {
    await typeText('Search entries', 'snow');

    expect(screen.getByText('No entries match')).toBeOnTheScreen();
  });

  test('finds text added since the previous search', async () => {
    await typeText('Search entries', 'sun');
    await openEntry();
    await typeEntryBody('Sun, then snow');
    await pressButton('Back');

    await typeText('Search entries', 'snow');

    expect(getListedFirstLines()).toEqual(['Sun, then snow']);
  });

  test('does not hide an entry written afterwards', async () => {
    await typeText('Search entries', 'sun');

    await writeNewEntry('Snow');
    await pressButton('Back');

    expect(getListedFirstLines()).toEqual(['Snow', 'Rain', 'Sun']);
  });
});
