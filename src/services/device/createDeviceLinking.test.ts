import { createDeviceLinking } from './createDeviceLinking';

jest.mock('expo-linking', () => {
  let launchUrl = 'ajar://urge';
  return {
    addEventListener: () => ({ remove: () => {} }),
    getLinkingURL: () => launchUrl,
    clearInitialURL: () => (launchUrl = null),
  };
});

test('the launch URL is delivered once', () => {
  const linking = createDeviceLinking();
  const listener = jest.fn();

  linking.onUrl(listener);
  linking.onUrl(listener);

  expect(listener.mock.calls).toEqual([['ajar://urge']]);
});
