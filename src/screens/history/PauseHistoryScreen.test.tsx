import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton, runAction } from '@test/actions';
import {
  buildPauseEvent,
  buildPauseEvents,
  buildUrgeSession,
  convertToStoredTime,
} from '@test/builders';
import { createTestDevice } from '@test/createTestDevice';
import { launchApp } from '@test/renderApp';
import { openYouRow } from '@test/youActions';

const HOPE = '<b>"שלום"</b> 👩‍👩‍👧';

// In append order, which differs from the order of `at`.
const PAUSE_EVENTS = [
  buildPauseEvent({ at: convertToStoredTime('2027-01-07 22:10'), kind: 'stuck' }),
  buildPauseEvent({
    at: convertToStoredTime('2027-01-08 20:05'),
    outcome: 'opened',
    openMinutes: 10,
  }),
  buildPauseEvent({ at: convertToStoredTime('2027-01-08 08:00'), hope: HOPE }),
  buildPauseEvent({ at: convertToStoredTime('2027-01-04 09:30'), outcome: 'dismissed' }),
];
const URGE_SESSIONS = [buildUrgeSession({ at: convertToStoredTime('2027-01-08 12:00'), after: 0 })];

function createDevice() {
  return createTestDevice({ pauseEvents: PAUSE_EVENTS, urgeSessions: URGE_SESSIONS });
}

async function openHistory(device = createDevice()) {
  const app = await launchApp(device);
  await openYouRow('Privacy & data');
  await pressButton('Pause history');
  return app;
}

function getRowLabels() {
  return screen.queryAllByLabelText(/^Delete .* at /).map(({ props }) => props.accessibilityLabel);
}

test('lists pauses and Urge Waves together, newest first', async () => {
  await openHistory();

  expect(getRowLabels()).toEqual([
    'Delete Opened for 10 min, Today at 20:05',
    'Delete Urge Wave, Today at 12:00',
    'Delete Put it down, Today at 08:00',
    'Delete Stuck scrolling, Yesterday at 22:10',
    'Delete Left without choosing, Monday 4 January at 09:30',
  ]);
});

test('has one heading for each day, without a total', async () => {
  await openHistory();

  const headings = screen.getAllByRole('heading').map(({ props }) => props.children);
  expect(headings).toEqual(['Pause history', 'Today', 'Yesterday', 'Monday 4 January']);
});

test('shows the hope verbatim', async () => {
  await openHistory();

  expect(screen.getByText(`Hoping to find “${HOPE}”`)).toBeOnTheScreen();
});

test('shows both urge ratings, including 0', async () => {
  await openHistory();

  expect(screen.getByText('Urge 7 before, 0 after')).toBeOnTheScreen();
});

test('deletes one pause', async () => {
  const { readStore } = await openHistory();

  await pressButton(/^Delete Stuck scrolling/);

  expect(screen.queryByText('Stuck scrolling')).toBeNull();
  expect(readStore('pauseEvents')).toEqual(PAUSE_EVENTS.slice(1));
});

test('deletes one Urge Wave', async () => {
  const { readStore } = await openHistory();

  await pressButton(/^Delete Urge Wave/);

  expect(readStore('urgeSessions')).toEqual([]);
  expect(readStore('pauseEvents')).toEqual(PAUSE_EVENTS);
});

test('Undo restores the record at its stored index', async () => {
  const { readStore } = await openHistory();
  await pressButton(/^Delete Opened/);

  await pressButton('Undo');

  expect(readStore('pauseEvents')).toEqual(PAUSE_EVENTS);
});

test('deletes all history after a confirmation', async () => {
  const { readStore } = await openHistory();

  await pressButton('Delete all history');
  await pressButton('Delete history');

  expect(screen.getByText('Nothing here for now')).toBeOnTheScreen();
  expect([...readStore('pauseEvents'), ...readStore('urgeSessions')]).toEqual([]);
});

test('keeps the history when the confirmation is cancelled', async () => {
  await openHistory();

  await pressButton('Delete all history');
  await pressButton('Keep it');

  expect(getRowLabels()).toHaveLength(5);
});

test('deleting all history removes an earlier Undo', async () => {
  await openHistory();
  await pressButton(/^Delete Opened/);

  await pressButton('Delete all history');
  await pressButton('Delete history');

  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});

test('reports a deletion that could not be written', async () => {
  const { storage } = await openHistory();
  storage.setWritesFailing(true);

  await pressButton('Delete all history');
  await pressButton('Delete history');

  expect(screen.getByText("Couldn't save. Try again.")).toBeOnTheScreen();
});

test('lists the Urge Waves below the error of unreadable pauses', async () => {
  const device = createDevice();
  device.corruptStore('pauseEvents');

  await openHistory(device);

  expect(screen.getByText("Couldn't open your pause history")).toBeOnTheScreen();
  expect(getRowLabels()).toEqual(['Delete Urge Wave, Today at 12:00']);
});

test('renders only the first rows of a year of events', async () => {
  await openHistory(createTestDevice({ pauseEvents: buildPauseEvents(7000) }));

  expect(getRowLabels()).toHaveLength(10);
});

test('adds older records when the end of the list is reached', async () => {
  await openHistory(createTestDevice({ pauseEvents: buildPauseEvents(150) }));

  await runAction(() => fireEvent(screen.getByTestId('history-list'), 'endReached'));

  expect(screen.getByTestId('history-list').props.data).toHaveLength(150);
});
