import { START_TIME } from '@test/builders';
import { flushPromises } from '@test/flushPromises';

import { createFakeClock } from '../fakes/createFakeClock';
import { createOffsetClock } from './createOffsetClock';

function createClocks() {
  const realClock = createFakeClock(new Date(0), flushPromises);
  return { realClock, clock: createOffsetClock(realClock, START_TIME, flushPromises) };
}

test('adds real time and advanced time to the start time', async () => {
  const { realClock, clock } = createClocks();

  await realClock.advanceSeconds(5);
  await clock.advanceSeconds(70);

  expect(clock.getNow().getTime()).toBe(START_TIME.getTime() + 75_000);
});

test('runs each timeout at its own monotonic time during an advance', async () => {
  const { clock } = createClocks();
  const runTimes: number[] = [];
  const recordTime = () => runTimes.push(clock.getMonotonicMilliseconds());
  clock.scheduleTimeout(recordTime, 9000);
  clock.scheduleTimeout(() => clock.scheduleTimeout(recordTime, 2000), 1000);

  await clock.advanceSeconds(10);

  expect(runTimes).toEqual([3000, 9000]);
});

test('shortens the real wait of a timeout by the advanced time', async () => {
  const { realClock, clock } = createClocks();
  const callback = jest.fn();
  clock.scheduleTimeout(callback, 60_000);

  await clock.advanceSeconds(50);
  await realClock.advanceSeconds(10);

  expect(callback).toHaveBeenCalledTimes(1);
});

test('does not run a cancelled timeout', async () => {
  const { realClock, clock } = createClocks();
  const callback = jest.fn();
  const cancelTimeout = clock.scheduleTimeout(callback, 1000);

  cancelTimeout();
  await realClock.advanceSeconds(2);

  expect(callback).not.toHaveBeenCalled();
});

test('ignores real time once frozen', async () => {
  const { realClock, clock } = createClocks();
  clock.scheduleTimeout(jest.fn(), 1000);

  clock.freezeTime();
  await realClock.advanceSeconds(2);

  expect(clock.getNow()).toEqual(START_TIME);
});
