import { getUrgeCue } from './urgeWave';

test.each([
  [0, 60, 'Rising'],
  [19, 60, 'Rising'],
  [20, 60, 'Peaking'],
  [59, 90, 'Peaking'],
  [60, 90, 'Passing'],
  [60, 180, 'Peaking'],
  [179, 180, 'Passing'],
])('second %i of %i is %s', (elapsedSeconds, durationSeconds, expectedStage) => {
  expect(getUrgeCue(elapsedSeconds, durationSeconds).stage).toBe(expectedStage);
});

test('the message changes halfway through a stage', () => {
  expect(getUrgeCue(14, 90).message).toBe(getUrgeCue(0, 90).message);
  expect(getUrgeCue(15, 90).message).not.toBe(getUrgeCue(14, 90).message);
});

test('the last cue remains at the end', () => {
  expect(getUrgeCue(90, 90)).toEqual(getUrgeCue(89, 90));
});
