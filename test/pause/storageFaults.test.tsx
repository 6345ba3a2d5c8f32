import { screen } from '@testing-library/react-native';

import { CORRUPT_VALUE } from '@dev/scenarios/builders';
import { pressButton, setSwitch } from '@test/actions';
import { TOKEN_REF } from '@test/builders';
import { renderApp } from '@test/renderApp';
import { openPauseSheet } from '@test/shieldActions';

import { STORE_DEFINITIONS } from '@/lib/storage/storeDefinitions';

async function relaunchWithCorruptStore(storeName) {
  const app = await renderApp();
  app.corruptStore(storeName);
  await app.relaunchApp();
  return app;
}

describe.each(Object.keys(STORE_DEFINITIONS))('with a corrupt %s store', (storeName) => {
  async function startUnlock() {
    const app = await relaunchWithCorruptStore(storeName);
    await openPauseSheet(app);
    await pressButton('Open for 5 min');
    return app;
  }

  test('an Unlock removes the shield until it expires', async () => {
    const app = await startUnlock();
    expect(app.screenTime.isShielded(TOKEN_REF)).toBe(false);

    await app.advanceSeconds(300);

    expect(app.screenTime.isShielded(TOKEN_REF)).toBe(true);
  });

  test('an Unlock does not overwrite the stored value', async () => {
    const app = await startUnlock();

    await app.advanceSeconds(300);

    expect(app.storage.values.get(STORE_DEFINITIONS[storeName].key)).toBe(CORRUPT_VALUE);
  });
});

test('with unreadable settings, shields removed by a fault stay reported as off', async () => {
  const app = await relaunchWithCorruptStore('settings');
  jest.spyOn(app.screenTime, 'getActiveUnlocks').mockRejectedValueOnce(new Error('Native failure'));
  await app.relaunchApp();

  await app.reactivateApp();

  expect(screen.getByText('Pauses are off for now')).toBeOnTheScreen();
});

test('Pause home reports an unreadable history after a pause', async () => {
  await openPauseSheet(await relaunchWithCorruptStore('pauseEvents'));

  await pressButton('Open for 5 min');
  await pressButton('Done');

  expect(screen.getByText("Couldn't open your pause history")).toBeOnTheScreen();
});

test('a retry that fails again is reported', async () => {
  await relaunchWithCorruptStore('settings');

  await pressButton('Try again');

  expect(screen.getByText("Still couldn't open your settings.")).toBeOnTheScreen();
});

test('a cancelled reset leaves the stored value', async () => {
  const { storage } = await relaunchWithCorruptStore('appSelection');

  await pressButton('Reset');
  await pressButton('Not now');

  expect(storage.values.get('ajar.appSelection')).toBe(CORRUPT_VALUE);
});

test('a confirmed reset makes the store usable', async () => {
  await relaunchWithCorruptStore('appSelection');

  await pressButton('Reset');
  await pressButton('Reset your chosen apps');

  expect(screen.getByText('No apps chosen yet')).toBeOnTheScreen();
});

test('resetting the settings cannot turn the journal lock off', async () => {
  const app = await relaunchWithCorruptStore('settings');

  await pressButton('Reset');
  await pressButton('Reset your settings');

  expect(app.readStore('settings').journalLockEnabled).toBe(true);
});

describe('a failed write', () => {
  async function failSettingsWrite() {
    const app = await renderApp();
    app.storage.setWritesFailing(true);
    await setSwitch('Pausing', false);
    return app;
  }

  test('shows the save error again when Retry fails', async () => {
    await failSettingsWrite();

    await pressButton('Retry');

    expect(screen.getByText("Couldn't save. Try again.")).toBeOnTheScreen();
  });

  test('is stored by a successful Retry', async () => {
    const app = await failSettingsWrite();
    app.storage.setWritesFailing(false);

    await pressButton('Retry');

    expect(app.readStore('settings').pausingEnabled).toBe(false);
  });

  test('is retried when the app leaves the foreground', async () => {
    const app = await failSettingsWrite();
    app.storage.setWritesFailing(false);

    await app.setAppStatus('background');

    expect(app.readStore('settings').pausingEnabled).toBe(false);
    expect(screen.queryByText("Couldn't save. Try again.")).not.toBeOnTheScreen();
  });
});
