import { format } from 'node:util';

import { Dimensions } from 'react-native';

// Library animations never advance by themselves. The app's own timers use the fake Clock.
jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });

// Icons render nothing until their font has loaded.
jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), isLoaded: () => true }));

// React Native's mock reports a fontScale of 2, which selects the large-text layouts.
Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });

const EXPECTED_WARNINGS = [
  // From the bottom sheet, because the test renderer has no native views.
  "Couldn't find the scrollable node handle id!",
  // From react-native-draggable-flatlist.
  'InteractionManager has been deprecated',
];

function isUnexpected(message: string) {
  return !EXPECTED_WARNINGS.some((warning) => message.startsWith(warning));
}

let consoleMessages: string[] = [];

beforeEach(() => {
  consoleMessages = [];
  for (const method of ['error', 'warn'] as const) {
    jest
      .spyOn(console, method)
      .mockImplementation((...values) => consoleMessages.push(format(...values)));
  }
});

afterEach(() => {
  jest.clearAllTimers();
  expect(consoleMessages.filter(isUnexpected)).toEqual([]);
});
