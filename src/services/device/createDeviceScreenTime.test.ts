import { readFileSync } from 'node:fs';
import path from 'node:path';

import { requireNativeModule } from 'expo';

import { createDeviceScreenTime } from './createDeviceScreenTime';

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));

const SWIFT_SOURCE = readFileSync(
  path.resolve(__dirname, '../../../modules/screen-time/ios/ScreenTimeModule.swift'),
  'utf8',
);

/** The number of JavaScript arguments of each function that the Swift module declares. */
const ARGUMENT_COUNTS = Object.fromEntries(
  [...SWIFT_SOURCE.matchAll(/Function\("(\w+)"\) \{\s*\((.*?)\)/g)].map(([, name, parameters]) => [
    name,
    parameters.match(/: (?!Promise)/g)?.length ?? 0,
  ]),
);

const CONFIGURATION = { selectionBlob: '[]', defaultOpenMinutes: 5, insteadItemTexts: ['Tea 🍵'] };

function createAdapter() {
  const subscription = { remove: jest.fn() };
  const nativeModule = {
    ...Object.fromEntries(
      Object.keys(ARGUMENT_COUNTS).map((name) => [name, jest.fn(async () => 'null')]),
    ),
    addListener: jest.fn(() => subscription),
  };
  requireNativeModule.mockImplementation((name) =>
    SWIFT_SOURCE.includes(`Name("${name}")`) ? nativeModule : undefined,
  );
  return { screenTime: createDeviceScreenTime(), nativeModule, subscription };
}

test('calls every Swift function with the number of arguments that it declares', async () => {
  const { screenTime, nativeModule } = createAdapter();

  for (const member of Object.values(screenTime)) {
    if (typeof member === 'function') await member();
  }

  const argumentCounts = Object.keys(ARGUMENT_COUNTS).map((name) => [
    name,
    nativeModule[name].mock.lastCall?.length,
  ]);
  expect(Object.fromEntries(argumentCounts)).toEqual(ARGUMENT_COUNTS);
});

test('sends the configuration as JSON with the generation at the time of the call', async () => {
  const { screenTime, nativeModule } = createAdapter();
  nativeModule.getGeneration.mockReturnValue(3);

  const result = screenTime.applyConfiguration(CONFIGURATION);
  nativeModule.getGeneration.mockReturnValue(4);
  await result;

  expect(nativeModule.applyConfiguration).toHaveBeenCalledWith(JSON.stringify(CONFIGURATION), 3);
});

test('parses a JSON result', async () => {
  const { screenTime, nativeModule } = createAdapter();
  nativeModule.requestAuthorization.mockResolvedValue('{"status":"denied","reason":"offline"}');

  expect(await screenTime.requestAuthorization()).toEqual({ status: 'denied', reason: 'offline' });
});

test('passes the fields of a shield event to the listener', () => {
  const { screenTime, nativeModule } = createAdapter();
  const listener = jest.fn();
  screenTime.onShieldAction(listener);
  const [, emitEvent] = nativeModule.addListener.mock.lastCall;

  emitEvent({ tokenRef: 'app:AQID', action: 'put_down' });

  expect(listener).toHaveBeenCalledWith('app:AQID', 'put_down');
});

test('removes the native subscription on unsubscribe', () => {
  const { screenTime, subscription } = createAdapter();
  const unsubscribe = screenTime.onShieldAction(jest.fn());

  unsubscribe();

  expect(subscription.remove).toHaveBeenCalled();
});
