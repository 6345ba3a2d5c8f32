import { buildPauseEvent } from '@test/builders';

import { upsertPauseEvent } from './pauseEvents';

test.each([
  ['dismissed', 'opened', 'opened'],
  ['dismissed', 'put_down', 'put_down'],
  ['opened', 'dismissed', 'opened'],
  ['opened', 'put_down', 'opened'],
  ['put_down', 'opened', 'put_down'],
])('%s followed by %s is stored once as %s', (storedOutcome, outcome, expectedOutcome) => {
  const storedEvent = buildPauseEvent({ outcome: storedOutcome });

  expect(upsertPauseEvent([storedEvent], { ...storedEvent, outcome })).toMatchObject([
    { outcome: expectedOutcome },
  ]);
});

test('replacing a dismissed outcome keeps its hope', () => {
  const storedEvent = buildPauseEvent({ outcome: 'dismissed', hope: 'a break' });

  const events = upsertPauseEvent([storedEvent], { ...storedEvent, outcome: 'opened', hope: null });

  expect(events).toMatchObject([{ hope: 'a break' }]);
});
