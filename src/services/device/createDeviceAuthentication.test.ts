import { authenticateAsync } from 'expo-local-authentication';

import { createDeviceAuthentication } from './createDeviceAuthentication';

jest.mock('expo-local-authentication', () => ({ authenticateAsync: jest.fn() }));

test.each([
  [{ success: true }, 'authenticated'],
  [{ success: false, error: 'passcode_not_set' }, 'unavailable'],
  [{ success: false, error: 'user_cancel' }, 'rejected'],
  [{ success: false, error: 'not_available' }, 'rejected'],
])('the native result %j is %s', async (nativeResult, expectedResult) => {
  jest.mocked(authenticateAsync).mockResolvedValue(nativeResult);

  expect(await createDeviceAuthentication().authenticateOwner('Reason')).toBe(expectedResult);
});
