import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton, runAction, selectRadio } from './actions';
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

/** Starts a session from Pause home. */
export async function startBreathe(patternName = 'Box', length = '1 min') {
  await pressButton('Breathe');
  await selectRadio(patternName);
  await selectRadio(length);
  await pressButton('Start');
}

export function rateUrge(rating: number) {
  const slider = screen.getByTestId('native-slider', { hidden: true });
  return runAction(() => fireEvent(slider, 'valueChange', rating));
}

/** Advances Reanimated's frames. The app's clock does not advance, so no app timer fires. */
export function advanceAnimations(seconds: number) {
  return runAction(() => jest.advanceTimersByTime(seconds * 1000));
}
