import fc from 'fast-check';

import { getBoxPosition, getBreathState, getExpansion, type BreathSession } from './breathState';

const BOX = { id: 'box', name: 'Box', inSec: 4, holdInSec: 4, outSec: 4, holdOutSec: 4 };

const sessionArbitrary = fc.record({
  pattern: fc.record({
    id: fc.constant('random'),
    name: fc.constant('Random'),
    inSec: fc.integer({ min: 1, max: 8 }),
    holdInSec: fc.nat(8),
    outSec: fc.integer({ min: 1, max: 8 }),
    holdOutSec: fc.nat(8),
  }),
  durationSeconds: fc.integer({ min: 1, max: 300 }),
});

function checkEverySession(check: (session: BreathSession) => void) {
  fc.assert(fc.property(sessionArbitrary, check), { seed: 5 });
}

function listStates(session: BreathSession, offsetSeconds = 0) {
  return Array.from({ length: session.durationSeconds }, (_, second) =>
    getBreathState(session, second + offsetSeconds),
  );
}

/** The reference implementation: appends whole cycles, one "phase count" entry per second. */
function simulateSession({ pattern, durationSeconds }: BreathSession) {
  const listCounts = (phase: string, length: number) =>
    Array.from({ length }, (_, index) => `${phase} ${index + 1}`);
  const breath = [
    ...listCounts('inhale', pattern.inSec),
    ...listCounts('holdIn', pattern.holdInSec),
    ...listCounts('exhale', pattern.outSec),
  ];
  const entries: string[] = [];
  while (entries.length + breath.length <= durationSeconds) {
    entries.push(...breath, ...listCounts('holdOut', pattern.holdOutSec));
  }
  return Array.from({ length: durationSeconds }, (_, second) => entries[second] ?? 'rest 0');
}

test.each([0, 0.999])('matches a simulation at %d s past every second', (offsetSeconds) => {
  checkEverySession((session) => {
    const states = listStates(session, offsetSeconds);

    expect(states.map(({ phase, count }) => `${phase} ${count}`)).toEqual(simulateSession(session));
  });
});

test('every session ends at an expansion of 0', () => {
  checkEverySession((session) => {
    const lastState = getBreathState(session, session.durationSeconds - 0.001);

    expect(getExpansion(lastState)).toBeCloseTo(0);
  });
});

test('the expansion is continuous across phases', () => {
  checkEverySession((session) => {
    const expansionsBefore = listStates(session, 0.999).map(getExpansion);
    const expansionsAfter = listStates(session, 1).map(getExpansion);

    expect(expansionsAfter).toEqual(expansionsBefore.map((value) => expect.closeTo(value)));
  });
});

test('Box for 3 minutes is 11 cycles and 4 s of rest', () => {
  const states = listStates({ pattern: BOX, durationSeconds: 180 });

  expect(states.filter(({ phase, count }) => phase === 'inhale' && count === 1)).toHaveLength(11);
  expect(states.filter(({ phase }) => phase === 'rest')).toHaveLength(4);
});

test.each([
  ['inhale', 'holdIn'],
  ['holdIn', 'exhale'],
  ['exhale', 'holdOut'],
  ['holdOut', 'inhale'],
  ['holdOut', 'rest'],
] as const)('the box marker ends %s where it starts %s', (phase, nextPhase) => {
  expect(getBoxPosition(phase, 1)).toEqual(getBoxPosition(nextPhase, 0));
});
