import { screen } from '@testing-library/react-native';

import type { TestApp } from './renderApp';

export function getBreathCount() {
  return screen.getByTestId('breath-count', { hidden: true }).props.children;
}

/** Returns the value of `readValue` at the start of each of the next `seconds` seconds. */
export async function sampleEachSecond<Value>(
  app: TestApp,
  seconds: number,
  readValue: () => Value,
) {
  const values: Value[] = [];
  while (values.length < seconds) {
    values.push(readValue());
    await app.advanceSeconds(1);
  }
  return values;
}

/** Renders after every second. `advanceSeconds` batches all of its renders into one. */
export async function stepSeconds(app: TestApp, seconds: number) {
  await sampleEachSecond(app, seconds, () => null);
}
