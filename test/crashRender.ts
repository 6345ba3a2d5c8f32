import type { TestApp } from './renderApp';

/** Changes the clock format, and makes the resulting render of Pause home throw. */
export async function crashRender(app: TestApp) {
  const uses24HourClock = jest.spyOn(app.locale, 'uses24HourClock').mockImplementation(() => {
    throw new Error('Render failure');
  });
  // React logs each error that a boundary catches.
  jest.mocked(console.error).mockImplementation(() => {});
  app.locale.is24HourClockEnabled.setValue(false);
  await app.setAppStatus('inactive');
  uses24HourClock.mockRestore();
  await app.setAppStatus('active');
}
