/** Suspends the next call of `service[methodName]` until the returned function is called. */
export function deferNextCall(service, methodName: string) {
  const callMethod = service[methodName];
  let resumeCall;
  const resumption = new Promise((resolve) => (resumeCall = resolve));
  jest.spyOn(service, methodName).mockImplementationOnce(async (...values) => {
    await resumption;
    return callMethod(...values);
  });
  return resumeCall;
}
