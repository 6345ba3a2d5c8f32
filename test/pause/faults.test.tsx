import { screen } from '@testing-library/react-native';

import { pressButton } from '@test/actions';
import { TOKEN_REF } from '@test/builders';
import { crashRender } from '@test/crashRender';
import { launchApp, renderApp } from '@test/renderApp';
import { openPauseSheet, pressShieldButton } from '@test/shieldActions';

function expectStoredOutcomes(app, expectedOutcomes) {
  expect(app.readStore('pauseEvents').map((event) => event.outcome)).toEqual(expectedOutcomes);
  expect(app.screenTime.state.getValue().actions).toEqual([]);
}

/** Each function tries to open TOKEN_REF once under a fault. */
const FAULTS = {
  'notifications are denied': async (app) => {
    app.screenTime.updateState({ canOpenAppFromShield: false });
    app.notifications.updateState({ permission: 'denied' });
    await pressShieldButton(app, 'primary');
    await pressShieldButton(app, 'primary');
  },
  'the notification is never tapped': async (app) => {
    app.screenTime.updateState({ canOpenAppFromShield: false });
    app.notifications.updateState({ permission: 'granted' });
    await pressShieldButton(app, 'primary');
    await app.advanceSeconds(120);
    await pressShieldButton(app, 'primary');
  },
  'Ajar does not launch': async (app) => {
    await app.terminateApp();
    await pressShieldButton(app, 'primary');
    await pressShieldButton(app, 'primary');
  },
  'the shield reports an unknown token': async (app) => {
    await pressShieldButton(app, 'primary', 'app:changed');
  },
  'removeShield throws': async (app) => {
    jest.spyOn(app.screenTime, 'removeShield').mockImplementationOnce(() => {
      throw new Error('Native failure');
    });
    await openPauseSheet(app);
    await pressButton('Open for 5 min');
  },
  'removeShield hangs and completes late': async (app) => {
    const { removeShield } = app.screenTime;
    jest.spyOn(app.screenTime, 'removeShield').mockImplementationOnce(async (...values) => {
      await new Promise((resolve) => app.clock.scheduleTimeout(resolve, 10_000));
      return removeShield(...values);
    });
    await openPauseSheet(app);
    await pressButton('Open for 5 min');
    await app.advanceSeconds(3);
  },
  'storage writes fail': async (app) => {
    app.storage.setWritesFailing(true);
    await openPauseSheet(app);
    await pressButton('Open for 5 min');
    app.storage.setWritesFailing(false);
  },
  'access is revoked during the Unlock': async (app) => {
    await pressShieldButton(app, 'primary');
    await pressShieldButton(app, 'primary');
    app.screenTime.revokeAuthorization();
    await app.setAppStatus('active');
    await app.advanceSeconds(600);
  },
  'Ajar terminates before acknowledging the stored event': async (app) => {
    jest.spyOn(app.screenTime, 'acknowledgeAction').mockReturnValueOnce(new Promise(() => {}));
    await pressShieldButton(app, 'primary');
    await pressShieldButton(app, 'primary');
    await app.setAppStatus('active');
    await app.terminateApp();
  },
};

describe.each(Object.entries(FAULTS))('when %s', (_description, openAppUnderFault) => {
  test('the app opens', async () => {
    const app = await renderApp();

    await openAppUnderFault(app);

    expect(app.screenTime.isShielded(TOKEN_REF)).toBe(false);
  });

  test('exactly one event is stored by the next launch', async () => {
    const app = await renderApp();
    await openAppUnderFault(app);
    await app.advanceSeconds(30);

    await app.relaunchApp();

    expectStoredOutcomes(app, ['opened']);
  });
});

describe('after a failed sync', () => {
  async function failSync() {
    const app = await renderApp();
    jest
      .spyOn(app.screenTime, 'getActiveUnlocks')
      .mockRejectedValueOnce(new Error('Native failure'));
    await app.reactivateApp();
    return app;
  }

  test('the shields are removed and Pause home reports it', async () => {
    const app = await failSync();

    expect(app.screenTime.isShielded(TOKEN_REF)).toBe(false);
    expect(screen.getByText('Pauses are off for now')).toBeOnTheScreen();
  });

  test('the next successful sync restores the shields', async () => {
    const app = await failSync();

    await app.reactivateApp();

    expect(app.screenTime.isShielded(TOKEN_REF)).toBe(true);
    expect(screen.getByText('Pauses on for 2 apps')).toBeOnTheScreen();
  });
});

test('an action stays queued until its event is stored', async () => {
  const app = await renderApp();
  app.storage.setWritesFailing(true);
  await pressShieldButton(app, 'secondary');
  await app.setAppStatus('active');
  await app.terminateApp();

  app.storage.setWritesFailing(false);
  await launchApp(app);

  expectStoredOutcomes(app, ['put_down']);
});

test('Pause home suggests choosing apps again after an unknown token', async () => {
  const app = await renderApp();

  await pressShieldButton(app, 'primary', 'app:changed');
  await app.setAppStatus('active');

  expect(screen.getByText('Choose your apps again')).toBeOnTheScreen();
});

describe('a render crash', () => {
  test('removes the shields and reports it', async () => {
    const app = await renderApp();

    await crashRender(app);

    expect(app.screenTime.isShielded(TOKEN_REF)).toBe(false);
    expect(screen.getByText(/Pauses are off for now/)).toBeOnTheScreen();
  });

  test('keeps the shields off when the app becomes active again', async () => {
    const app = await renderApp();
    await crashRender(app);

    await app.reactivateApp();

    expect(app.screenTime.isShielded(TOKEN_REF)).toBe(false);
  });

  test('restarting restores the shields', async () => {
    const app = await renderApp();
    await crashRender(app);

    await pressButton('Restart Ajar');

    expect(app.screenTime.isShielded(TOKEN_REF)).toBe(true);
    expect(screen.getByText('Pauses on for 2 apps')).toBeOnTheScreen();
  });

  test('loses no queued event', async () => {
    const app = await renderApp();
    await pressShieldButton(app, 'secondary');
    await crashRender(app);

    await pressButton('Restart Ajar');

    expectStoredOutcomes(app, ['put_down']);
  });
});

test('a fatal error removes the shields synchronously', async () => {
  const app = await renderApp();

  app.fatalErrors.emitFatalError();

  expect(app.screenTime.isShielded(TOKEN_REF)).toBe(false);
});
