import { screen } from '@testing-library/react-native';

import { dismissSheet, pressButton, runAction } from '@test/actions';
import { TOKEN_REF } from '@test/builders';
import type { TestDeviceOptions } from '@test/createTestDevice';
import { renderApp } from '@test/renderApp';

describe.each([
  ['Breathe', 'Let the count go.'],
  ['Urge Wave', 'How strong is it now?'],
])('a 60 s session of %s', (practiceName, textAfterFinish) => {
  async function startPractice(options?: TestDeviceOptions) {
    const app = await renderApp({ settings: { urgeDefaultSeconds: 60 }, ...options });
    await pressButton(practiceName);
    await pressButton('Start');
    return app;
  }

  test.each(['background', 'inactive'] as const)('is paused after 20 s %s', async (status) => {
    const app = await startPractice();
    await app.advanceSeconds(10);

    await app.setAppStatus(status);
    await app.advanceSeconds(20);
    await app.setAppStatus('active');

    expect(screen.getByText('0:50 left')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Resume' })).toBeOnTheScreen();
  });

  test('is paused when a notification opens the Pause sheet', async () => {
    const app = await startPractice({ screenTimeState: { canOpenAppFromShield: false } });
    app.notifications.updateState({ permission: 'granted' });
    app.screenTime.pressShieldButton(TOKEN_REF, 'primary');
    const [{ identifier }] = app.notifications.state.getValue().delivered;

    await runAction(() => app.notifications.tapNotification(identifier));
    await app.advanceSeconds(20);
    await dismissSheet();

    expect(screen.getByText('1:00 left')).toBeOnTheScreen();
  });

  test('resumes from the time at which it was paused', async () => {
    const app = await startPractice();
    await app.advanceSeconds(10.5);
    await pressButton('Pause');
    await app.advanceSeconds(100);

    await pressButton('Resume');
    await app.advanceSeconds(0.5);

    expect(screen.getByText('0:49 left')).toBeOnTheScreen();
  });

  test.each([2020, 2030])('ignores a change of the wall clock to %i', async (year) => {
    const app = await startPractice();

    app.clock.setWallClock(new Date(year, 0, 1));
    await app.advanceSeconds(5);

    expect(screen.getByText('0:55 left')).toBeOnTheScreen();
  });

  test('keeps the screen awake while it runs', async () => {
    const { keepAwake } = await startPractice();

    expect(keepAwake.isActive()).toBe(true);
  });

  test.each(['Pause', 'Close'])('releases its timer and wake lock on %s', async (buttonName) => {
    const { clock, keepAwake } = await startPractice();

    await pressButton(buttonName);

    expect(clock.getPendingTimeoutCount()).toBe(0);
    expect(keepAwake.isActive()).toBe(false);
  });

  test('releases its timer and wake lock at the end', async () => {
    const app = await startPractice();

    await app.advanceSeconds(60);

    expect(app.clock.getPendingTimeoutCount()).toBe(0);
    expect(app.keepAwake.isActive()).toBe(false);
  });

  test('has the same length under Reduce Motion', async () => {
    const app = await startPractice();
    await runAction(() => app.accessibility.setReduceMotion(true));

    await app.advanceSeconds(59);
    expect(screen.getByText('0:01 left')).toBeOnTheScreen();

    await app.advanceSeconds(1);
    expect(screen.getByText(textAfterFinish)).toBeOnTheScreen();
  });

  test('works with Screen Time access denied', async () => {
    const app = await startPractice({ screenTimeState: { authorizationStatus: 'denied' } });

    await app.advanceSeconds(60);

    expect(screen.getByText(textAfterFinish)).toBeOnTheScreen();
  });
});
