import { buildPauseEvent } from '@test/builders';

import { upsertPauseEvents } from './pauseEvents';

test.each([
  ['dismissed', 'opened', 'opened'],
  ['dismissed', 'put_down', 'put_down'],
  ['opened', 'dismissed', 'opened'],
  ['opened', 'put_down', 'opened'],
  ['put_down', 'opened', 'put_down'],
])('%s followed by %s is stored once as %s', (storedOutcome, outcome, expectedOutcome) => {
  const storedEvent = buildPauseEvent({ outcome: storedOutcome });

  expect(upsertPauseEvents([storedEvent], [{ ...storedEvent, outcome }])).toMatchObject([
    { outcome: expectedOutcome },
  ]);
});

test('replacing a dismissed outcome keeps its hope', () => {
  const storedEvent = buildPauseEvent({ outcome: 'dismissed', hope: 'a break' });

  const events = upsertPauseEvents(
    [storedEvent],
    [{ ...storedEvent, outcome: 'opened', hope: null }],
  );

  expect(events).toMatchObject([{ hope: 'a break' }]);
});

test('a batch resolves stored events at their index and appends new ones in order', () => {
  const dismissedEvent = buildPauseEvent({ id: 'a', outcome: 'dismissed' });
  const storedEvents = [dismissedEvent, buildPauseEvent({ id: 'b' })];

  const events = upsertPauseEvents(storedEvents, [
    buildPauseEvent({ id: 'c' }),
    { ...dismissedEvent, outcome: 'opened' },
    buildPauseEvent({ id: 'd' }),
  ]);

  expect(events).toMatchObject([
    { id: 'a', outcome: 'opened' },
    { id: 'b' },
    { id: 'c' },
    { id: 'd' },
  ]);
});

test('a batch that changes nothing returns the stored array', () => {
  const storedEvents = [buildPauseEvent()];

  expect(upsertPauseEvents(storedEvents, [{ ...storedEvents[0] }])).toBe(storedEvents);
});
