import { format } from 'node:util';

// Library animations never advance by themselves. The app's own timers use the fake Clock.
jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });

// Icons render nothing until their font has loaded.
jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), isLoaded: () => true }));

/** The bottom sheet logs this because the test renderer has no native views. */
const EXPECTED_WARNING = "Couldn't find the scrollable node handle id!";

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
  expect(consoleMessages.filter((message) => message !== EXPECTED_WARNING)).toEqual([]);
});
