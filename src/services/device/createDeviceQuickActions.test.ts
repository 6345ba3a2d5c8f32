import { createDeviceQuickActions } from './createDeviceQuickActions';

jest.mock('expo-quick-actions', () => ({
  initial: { id: 'breathe', title: 'Breathe' },
  addListener: () => ({ remove: () => {} }),
}));

test('the launch action is delivered once', () => {
  const quickActions = createDeviceQuickActions();
  const listener = jest.fn();

  quickActions.onAction(listener);
  quickActions.onAction(listener);

  expect(listener.mock.calls).toEqual([['breathe']]);
});
