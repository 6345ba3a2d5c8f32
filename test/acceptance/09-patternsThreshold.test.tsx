import { screen } from '@testing-library/react-native';

import { buildPauseEvents, buildUrgeSession, convertToStoredTime } from '@test/builders';
import { createTestDevice } from '@test/createTestDevice';
import { launchApp, renderApp } from '@test/renderApp';
import { pressShieldButton } from '@test/shieldActions';
import { openYouRow } from '@test/youActions';

const NOT_ENOUGH_MESSAGE = 'Not enough yet to see a pattern.';

const EVENING_EVENTS = [
  ...buildPauseEvents(6, { at: convertToStoredTime('2027-01-06 21:15'), hope: 'a reply' }),
  ...buildPauseEvents(4, { at: convertToStoredTime('2027-01-07 22:40'), outcome: 'opened' }),
];

const URGE_SESSIONS = [1, 2, 3].map((after) => buildUrgeSession({ before: 7, after }));

async function openPatterns(options) {
  const app = await renderApp(options);
  await openYouRow('Patterns');
  return app;
}

test('three events show only the not-enough message', async () => {
  await openPatterns({ pauseEvents: buildPauseEvents(3), urgeSessions: URGE_SESSIONS });

  expect(screen.getByText(NOT_ENOUGH_MESSAGE)).toBeOnTheScreen();
  expect(screen.queryByText(/Most pauses|By hour|times|Urge Wave/)).toBeNull();
});

test('ten evening events name the evening span', async () => {
  await openPatterns({ pauseEvents: EVENING_EVENTS });

  expect(screen.getByText('Most pauses happen between 21:00 and 23:00.')).toBeOnTheScreen();
  expect(screen.queryByText(NOT_ENOUGH_MESSAGE)).toBeNull();
});

test('outcomes are plain counts, with no score, streak or percentage', async () => {
  await openPatterns({ pauseEvents: EVENING_EVENTS, urgeSessions: URGE_SESSIONS });

  expect(screen.getByText('You put the phone down 6 of 10 times.')).toBeOnTheScreen();
  expect(screen.getByText('You opened the app 4 times. Both are fine.')).toBeOnTheScreen();
  expect(screen.queryByText(/score|streak|in a row|%|per ?cent/i)).toBeNull();
});

test('a fifth pause at the shield reveals the pattern', async () => {
  const app = await openPatterns({ pauseEvents: buildPauseEvents(4) });
  await app.advanceSeconds(600);

  await pressShieldButton(app, 'secondary');
  await app.setAppStatus('active');

  expect(screen.getByText('You put the phone down 5 of 5 times.')).toBeOnTheScreen();
});

test('a span across midnight follows the 12-hour setting', async () => {
  const pauseEvents = [...buildPauseEvents(3, { hour: 23 }), ...buildPauseEvents(2, { hour: 0 })];
  const device = createTestDevice({ pauseEvents });
  device.locale.is24HourClockEnabled.setValue(false);
  await launchApp(device);

  await openYouRow('Patterns');

  expect(screen.getByText('Most pauses happen between 11:00 PM and 1:00 AM.')).toBeOnTheScreen();
});

test('stuck events alone give a peak window and no "0 of 0"', async () => {
  await openPatterns({ pauseEvents: buildPauseEvents(5, { kind: 'stuck', hour: 8 }) });

  expect(screen.getByText('Most pauses happen between 08:00 and 10:00.')).toBeOnTheScreen();
  expect(screen.queryByText(/put the phone down/)).toBeNull();
});

test('the chart has a text alternative', async () => {
  await openPatterns({ pauseEvents: EVENING_EVENTS });

  expect(screen.getByRole('img')).toHaveAccessibleName(
    'Pauses by hour. 21:00, 6 pauses. 22:00, 4 pauses.',
  );
});

test.each([
  'You were often hoping to find “a reply”.',
  'During an Urge Wave, the urge tends to ease.',
])('adds the sentence: %s', async (sentence) => {
  await openPatterns({ pauseEvents: EVENING_EVENTS, urgeSessions: URGE_SESSIONS });

  expect(screen.getByText(sentence)).toBeOnTheScreen();
});

test('unreadable events show an error, not the not-enough message', async () => {
  const device = createTestDevice();
  device.corruptStore('pauseEvents');
  await launchApp(device);

  await openYouRow('Patterns');

  expect(screen.getByText("Couldn't open your pause history")).toBeOnTheScreen();
  expect(screen.queryByText(NOT_ENOUGH_MESSAGE)).toBeNull();
});

test('unreadable Urge Waves leave the other patterns visible', async () => {
  const device = createTestDevice({ pauseEvents: EVENING_EVENTS });
  device.corruptStore('urgeSessions');
  await launchApp(device);

  await openYouRow('Patterns');

  expect(screen.getByText("Couldn't open your Urge Waves")).toBeOnTheScreen();
  expect(screen.getByText(/^Most pauses happen/)).toBeOnTheScreen();
});
