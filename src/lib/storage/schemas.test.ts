import * as v from 'valibot';

import { buildPauseEvent } from '@test/builders';

import { pauseEventSchema } from './schemas';

function isValidEvent(overrides: object) {
  return v.is(pauseEventSchema, { ...buildPauseEvent(), ...overrides });
}

test.each([
  { kind: 'pause', outcome: 'opened', openMinutes: 5, hope: 'a break' },
  { kind: 'stuck', outcome: 'put_down', openMinutes: null, hope: null },
  { outcome: 'dismissed' },
])('a PauseEvent with %j is valid', (overrides) => {
  expect(isValidEvent(overrides)).toBe(true);
});

test.each(Object.keys(buildPauseEvent()))('a PauseEvent without %s is invalid', (fieldName) => {
  expect(isValidEvent({ [fieldName]: undefined })).toBe(false);
});

test.each([
  { id: 1 },
  { kind: 'urge' },
  { at: 'yesterday' },
  { hour: '21' },
  { weekday: null },
  { outcome: 'blocked' },
  { openMinutes: '5' },
  { hope: 0 },
  { appLabel: 'Natterly' },
])('a PauseEvent with %j is invalid', (overrides) => {
  expect(isValidEvent(overrides)).toBe(false);
});

test.each([null, 'pause', 1])('%j is not a PauseEvent', (value) => {
  expect(v.is(pauseEventSchema, value)).toBe(false);
});
