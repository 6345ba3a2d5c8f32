import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { flushPromises } from './flushPromises';

/** Runs `action`, then waits for the promises that it and the resulting effects started. */
export async function runAction(action: () => unknown) {
  await act(async () => {
    await action();
    await flushPromises();
  });
  await act(flushPromises);
}

export function pressButton(name: string | RegExp) {
  return runAction(() => fireEvent.press(screen.getByRole('button', { name })));
}

export function selectRadio(name: string | RegExp) {
  return runAction(() => fireEvent.press(screen.getByRole('radio', { name })));
}

export function setSwitch(name: string, value: boolean) {
  return runAction(() => fireEvent(screen.getByRole('switch', { name }), 'valueChange', value));
}

export function typeText(label: string, text: string) {
  return runAction(() => fireEvent.changeText(screen.getByLabelText(label), text));
}

export function showKeyboard() {
  const endCoordinates = { screenY: 508, height: 336 };
  return runAction(() => DeviceEventEmitter.emit('keyboardWillShow', { endCoordinates }));
}

export function openTab(name: 'Pause' | 'Ground' | 'Journal' | 'You') {
  return pressButton(`${name} tab`);
}

/** Leaves a sheet without choosing, as a swipe down does. */
export function dismissSheet() {
  return runAction(() => fireEvent(screen.getByTestId('sheet'), 'accessibilityEscape'));
}
