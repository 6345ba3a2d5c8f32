import { getWavePose, SEA_LEVEL_Y } from './wavePose';

const POSES = Array.from({ length: 1001 }, (_, index) => getWavePose(index / 1000));

test.each([0, 1])('the boat is level on a flat sea at progress %i', (progress) => {
  const pose = getWavePose(progress);

  expect(pose).toMatchObject({ boatY: SEA_LEVEL_Y, boatRadians: 0 });
  expect(pose.crestY).toBeGreaterThan(SEA_LEVEL_Y);
});

test('the crest is highest halfway through', () => {
  expect(Math.min(...POSES.map(({ crestY }) => crestY))).toBe(getWavePose(0.5).crestY);
});

test('the crest passes under the boat during the middle third', () => {
  const before = getWavePose(1 / 3);
  const after = getWavePose(2 / 3);

  expect(before.crestX).toBeLessThan(before.boatX);
  expect(after.crestX).toBeGreaterThan(after.boatX);
});

test('the boat never tilts more than 35 degrees', () => {
  const maxRadians = Math.max(...POSES.map(({ boatRadians }) => Math.abs(boatRadians)));

  expect((maxRadians * 180) / Math.PI).toBeLessThan(35);
});
