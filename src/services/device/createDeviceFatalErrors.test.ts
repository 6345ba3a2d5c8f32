import { createDeviceFatalErrors } from './createDeviceFatalErrors';

test.each([
  [true, ['listener', 'previousHandler']],
  [false, ['previousHandler']],
])('an error with isFatal %s calls %j', (isFatal, expectedCalls) => {
  const calls = [];
  ErrorUtils.setGlobalHandler(() => calls.push('previousHandler'));
  createDeviceFatalErrors().onFatalError(() => calls.push('listener'));

  ErrorUtils.getGlobalHandler()(new Error('Failure'), isFatal);

  expect(calls).toEqual(expectedCalls);
});
