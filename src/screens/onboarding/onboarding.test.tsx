import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '@test/actions';
import { TOKEN_REF } from '@test/builders';
import { completeOnboarding, skipWelcome } from '@test/onboardingActions';
import { renderApp } from '@test/renderApp';

describe('Welcome', () => {
  test('the last card points to the local emergency number', async () => {
    await renderApp({ isFreshInstall: true });

    await pressButton('Continue');
    await pressButton('Continue');

    expect(
      screen.getByText(/not therapy or a crisis service.*local emergency number/),
    ).toBeOnTheScreen();
  });

  test('a swipe shows the next card', async () => {
    await renderApp({ isFreshInstall: true });

    fireEvent.scroll(screen.getByTestId('welcome-pager'), {
      nativeEvent: { contentOffset: { x: 390 } },
    });

    expect(screen.getByText('It all stays on this phone.')).toBeOnTheScreen();
  });

  test('is not shown after onboarding', async () => {
    const app = await renderApp({ isFreshInstall: true });
    await completeOnboarding(app);

    await app.relaunchApp();

    expect(screen.getByText('Pauses on for 2 apps')).toBeOnTheScreen();
  });
});

describe('Screen Time permission', () => {
  async function denyAccess(reason) {
    const app = await renderApp({
      isFreshInstall: true,
      screenTimeState: { authorizationResponse: { status: 'denied', reason } },
    });
    await skipWelcome();
    await pressButton('Allow access');
    return app;
  }

  test('skipping leads to the tabs', async () => {
    await renderApp({ isFreshInstall: true });
    await skipWelcome();

    await pressButton('Not now');

    expect(screen.getByText('Off: Screen Time access needed')).toBeOnTheScreen();
  });

  test('a refusal says that pauses need access', async () => {
    await denyAccess('refused');

    expect(screen.getByText('Pauses need Screen Time access')).toBeOnTheScreen();
  });

  test.each([
    ['noPasscode', /has a passcode/],
    ['offline', /needs a connection/],
    ['restricted', /is restricted/],
    ['unknown', /couldn't finish the request/],
  ])('the reason %s is explained', async (reason, expectedText) => {
    await denyAccess(reason);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('a rejected request is explained', async () => {
    const { screenTime } = await renderApp({ isFreshInstall: true });
    jest.spyOn(screenTime, 'requestAuthorization').mockRejectedValue(new Error('Native failure'));
    await skipWelcome();

    await pressButton('Allow access');

    expect(screen.getByText(/couldn't finish the request/)).toBeOnTheScreen();
  });

  test('an approved retry leads to the app picker', async () => {
    const { screenTime } = await denyAccess('refused');
    screenTime.updateState({ authorizationResponse: { status: 'approved' } });

    await pressButton('Try again');

    expect(screen.getByText('Nothing chosen yet')).toBeOnTheScreen();
  });

  test('access granted in Settings leads to the app picker', async () => {
    const app = await denyAccess('refused');

    await app.setAppStatus('background');
    app.screenTime.updateState({
      authorizationStatus: 'approved',
      authorizationResponse: { status: 'approved' },
    });
    await app.setAppStatus('active');

    expect(screen.getByText('Nothing chosen yet')).toBeOnTheScreen();
  });

  test('a refusal offers Settings', async () => {
    const { linking } = await renderApp({
      isFreshInstall: true,
      screenTimeState: { authorizationResponse: { status: 'denied', reason: 'refused' } },
    });
    const openSettings = jest.spyOn(linking, 'openSettings');
    await skipWelcome();
    await pressButton('Allow access');

    await pressButton('Open Settings');

    expect(openSettings).toHaveBeenCalledTimes(1);
  });

  test('the tabs are reachable after a refusal', async () => {
    await denyAccess('refused');

    await pressButton('Not now');

    expect(screen.getByRole('button', { name: 'Journal tab' })).toBeOnTheScreen();
  });
});

describe('the first Save', () => {
  test('turns pausing on', async () => {
    const app = await renderApp({ isFreshInstall: true });

    await completeOnboarding(app);

    expect(app.screenTime.isShielded(TOKEN_REF)).toBe(true);
  });

  test('shows the intro card', async () => {
    await completeOnboarding(await renderApp({ isFreshInstall: true }));

    expect(screen.getByText('What happens next')).toBeOnTheScreen();
  });

  test('shows an intro card that Dismiss removes', async () => {
    await completeOnboarding(await renderApp({ isFreshInstall: true }));

    await pressButton('Dismiss');

    expect(screen.queryByText('What happens next')).not.toBeOnTheScreen();
  });
});

describe('when the shield cannot open the app', () => {
  async function reachNotificationStep() {
    const app = await renderApp({
      isFreshInstall: true,
      screenTimeState: { canOpenAppFromShield: false },
    });
    await completeOnboarding(app);
    return app;
  }

  test('notifications are requested after Save', async () => {
    const { notifications } = await reachNotificationStep();

    await pressButton('Allow notifications');

    expect(await notifications.getPermission()).toBe('granted');
    expect(screen.getByText('Pauses on for 2 apps')).toBeOnTheScreen();
  });

  test('a relaunch at the notification step leads to Pause home', async () => {
    const app = await reachNotificationStep();

    await app.relaunchApp();

    expect(screen.getByText('Pauses on for 2 apps')).toBeOnTheScreen();
  });

  test('Pause home explains the second press after a refusal', async () => {
    const { notifications } = await reachNotificationStep();
    notifications.updateState({ promptResponse: 'denied' });

    await pressButton('Allow notifications');

    expect(screen.getByText(/tap a second time to open the app for 5 min/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  });

  test('the explanation disappears once notifications are allowed in Settings', async () => {
    const app = await reachNotificationStep();
    await pressButton('Not now');
    expect(screen.getByText('Notifications are off')).toBeOnTheScreen();

    await app.setAppStatus('background');
    app.notifications.updateState({ permission: 'granted' });
    await app.setAppStatus('active');

    expect(screen.queryByText('Notifications are off')).not.toBeOnTheScreen();
  });
});
