import { screen } from '@testing-library/react-native';

import { dismissSheet, pressButton, runAction, typeText } from '@test/actions';
import { OTHER_TOKEN_REF, TOKEN_REF } from '@test/builders';
import { launchApp, renderApp } from '@test/renderApp';
import { openPauseSheet, pressShieldButton } from '@test/shieldActions';

function queryQuestion() {
  return screen.queryByText('What are you hoping to find?');
}

describe('showing the sheet', () => {
  test('it opens from a cold start', async () => {
    const app = await renderApp();
    await app.terminateApp();
    app.screenTime.pressShieldButton(TOKEN_REF, 'primary');

    await launchApp(app);

    expect(queryQuestion()).toBeOnTheScreen();
  });

  test('it opens over another screen and returns to it', async () => {
    const app = await renderApp();
    await pressButton('Edit apps');

    await openPauseSheet(app);
    await pressButton('Put it down');
    await app.advanceSeconds(1);
    await pressButton('Done');

    expect(screen.getByText('2 apps chosen')).toBeOnTheScreen();
  });

  test('it opens once per press', async () => {
    const app = await renderApp();
    await openPauseSheet(app);
    await dismissSheet();

    await app.reactivateApp();

    expect(queryQuestion()).not.toBeOnTheScreen();
  });

  test('it does not open for a request that is 10 minutes old', async () => {
    const app = await renderApp();
    await pressShieldButton(app, 'primary');
    await app.advanceSeconds(600);

    await app.setAppStatus('active');

    expect(queryQuestion()).not.toBeOnTheScreen();
  });

  test('it opens for the newest of two requests', async () => {
    const app = await renderApp();
    await pressShieldButton(app, 'primary', TOKEN_REF);
    await openPauseSheet(app, OTHER_TOKEN_REF);

    await pressButton('Open for 5 min');

    expect(app.screenTime.state.getValue().shieldedTokenRefs).toEqual([TOKEN_REF]);
  });

  test('it closes when a second press on the shield has answered it', async () => {
    const app = await renderApp();
    await openPauseSheet(app);

    await pressShieldButton(app, 'primary');
    await app.setAppStatus('active');

    expect(queryQuestion()).not.toBeOnTheScreen();
  });

  test('Pause home reopens a request that is still pending', async () => {
    const app = await renderApp();
    await openPauseSheet(app);
    await dismissSheet();

    await pressButton('Choose a time');
    await pressButton('Open for 5 min');

    expect(app.screenTime.state.getValue().shieldedTokenRefs).toEqual([OTHER_TOKEN_REF]);
  });

  test('Pause home stops offering a request once it is dismissed', async () => {
    const app = await renderApp();
    await openPauseSheet(app);
    await dismissSheet();

    await app.advanceSeconds(60);

    expect(screen.queryByText('Choose a time')).not.toBeOnTheScreen();
  });

  test('history is not read before the choice', async () => {
    const app = await renderApp();
    const getItem = jest.spyOn(app.storage, 'getItem');
    await pressShieldButton(app, 'secondary', OTHER_TOKEN_REF);

    await openPauseSheet(app);

    expect(getItem).not.toHaveBeenCalled();
  });
});

describe('dismissal', () => {
  test('the event is stored 60 s after the user left the sheet', async () => {
    const app = await renderApp();
    await openPauseSheet(app);
    await app.advanceSeconds(30);
    await dismissSheet();

    await app.advanceSeconds(59);
    expect(app.readStore('pauseEvents')).toEqual([]);
    await app.advanceSeconds(1);

    expect(app.readStore('pauseEvents')).toMatchObject([{ outcome: 'dismissed' }]);
  });

  test('a visible sheet is never dismissed', async () => {
    const app = await renderApp();
    await openPauseSheet(app);

    await app.advanceSeconds(900);

    expect(queryQuestion()).toBeOnTheScreen();
    expect(app.readStore('pauseEvents')).toEqual([]);
  });

  test('60 s in the background counts as leaving', async () => {
    const app = await renderApp();
    await openPauseSheet(app);

    await app.setAppStatus('background');
    await app.advanceSeconds(60);
    await app.setAppStatus('active');

    expect(queryQuestion()).not.toBeOnTheScreen();
    expect(app.readStore('pauseEvents')).toMatchObject([{ outcome: 'dismissed' }]);
  });

  test('a shorter time in the background keeps the sheet', async () => {
    const app = await renderApp();
    await openPauseSheet(app);

    await app.setAppStatus('background');
    await app.advanceSeconds(59);
    await app.setAppStatus('active');

    expect(queryQuestion()).toBeOnTheScreen();
  });

  test('a dismissed event keeps the typed hope', async () => {
    const app = await renderApp();
    await openPauseSheet(app);
    await typeText('Your answer, optional', 'a break');

    await dismissSheet();
    await app.advanceSeconds(60);

    expect(app.readStore('pauseEvents')).toMatchObject([{ hope: 'a break' }]);
  });
});

describe('the notification', () => {
  async function postRequestNotification() {
    const app = await renderApp({ screenTimeState: { canOpenAppFromShield: false } });
    app.notifications.updateState({ permission: 'granted' });
    await pressShieldButton(app, 'primary');
    return app;
  }

  test('a tap after dismissal opens the sheet and replaces the outcome', async () => {
    const app = await postRequestNotification();
    await app.advanceSeconds(900);
    await app.setAppStatus('active');
    await app.relaunchApp();
    const [{ identifier }] = app.notifications.state.getValue().delivered;

    await runAction(() => app.notifications.tapNotification(identifier));
    await pressButton('Open for 5 min');

    expect(app.readStore('pauseEvents')).toMatchObject([{ outcome: 'opened' }]);
  });

  test('a tap that arrives before activation keeps a sheet that had timed out', async () => {
    const app = await postRequestNotification();
    await app.setAppStatus('active');
    await app.setAppStatus('background');
    await app.advanceSeconds(90);
    const [{ identifier }] = app.notifications.state.getValue().delivered;

    await runAction(() => app.notifications.tapNotification(identifier));
    await app.setAppStatus('active');

    expect(queryQuestion()).toBeOnTheScreen();
  });

  test('a choice on the sheet removes it', async () => {
    const app = await postRequestNotification();
    await app.setAppStatus('active');

    await pressButton('Put it down');

    expect(app.notifications.state.getValue().delivered).toEqual([]);
  });
});
