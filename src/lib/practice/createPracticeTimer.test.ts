import fc from 'fast-check';

import { createFakeClock } from '@dev/fakes/createFakeClock';
import { START_TIME } from '@test/builders';

import { createPracticeTimer } from './createPracticeTimer';

function startTimer(durationSeconds: number) {
  const clock = createFakeClock(START_TIME, () => Promise.resolve());
  const timer = createPracticeTimer(clock, durationSeconds);
  timer.start();
  return { clock, timer };
}

test('the elapsed time is the running time, whatever the pauses and stalls', async () => {
  const intervalArbitrary = fc.record({
    isRunning: fc.boolean(),
    method: fc.constantFrom('advanceSeconds', 'stallSeconds'),
    seconds: fc.nat(160).map((eighths) => eighths / 8),
  });

  await fc.assert(
    fc.asyncProperty(fc.array(intervalArbitrary, { maxLength: 20 }), async (intervals) => {
      const { clock, timer } = startTimer(60);
      let expectedSeconds = 0;
      for (const { isRunning, method, seconds } of intervals) {
        if (isRunning) timer.start();
        else timer.pause();
        await clock[method](seconds);
        if (isRunning) expectedSeconds = Math.min(expectedSeconds + seconds, 60);

        expect(timer.elapsedSeconds.getValue()).toBe(Math.floor(expectedSeconds));
        expect(timer.status.getValue() === 'finished').toBe(expectedSeconds === 60);
      }
    }),
    { seed: 5 },
  );
});

test('a stall emits only the current second', async () => {
  const { clock, timer } = startTimer(60);
  const listener = jest.fn();
  timer.elapsedSeconds.subscribe(listener);

  await clock.stallSeconds(9.5);

  expect(listener.mock.calls).toEqual([[9]]);
});

test('a finished timer cannot be started again', async () => {
  const { clock, timer } = startTimer(10);
  await clock.advanceSeconds(10);
  const listener = jest.fn();
  timer.status.subscribe(listener);

  timer.start();

  expect(listener).not.toHaveBeenCalled();
  expect(clock.getPendingTimeoutCount()).toBe(0);
});
