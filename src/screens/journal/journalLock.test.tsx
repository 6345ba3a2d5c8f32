import { screen } from '@testing-library/react-native';

import type { AuthenticationResult } from '@/services/Authentication';
import { openTab, pressButton, runAction, setSwitch } from '@test/actions';
import { buildJournalEntry } from '@test/builders';
import {
  getEditor,
  getListedFirstLines,
  openEntry,
  typeEntryBody,
  writeNewEntry,
} from '@test/journalActions';
import { renderApp } from '@test/renderApp';
import { openPauseSheet } from '@test/shieldActions';
import { openYouRow } from '@test/youActions';

const BODY = 'Private words';

async function renderWithLock(result: AuthenticationResult, journalLockEnabled = true) {
  const app = await renderApp({
    settings: { journalLockEnabled },
    journalEntries: [buildJournalEntry({ body: BODY })],
  });
  app.authentication.result.setValue(result);
  return { ...app, authenticateOwner: jest.spyOn(app.authentication, 'authenticateOwner') };
}

/** Includes covered screens, which a back swipe would reveal. */
function expectLockedJournal() {
  expect(screen.getByText('Your journal is locked')).toBeOnTheScreen();
  expect(screen.queryByText(BODY, { includeHiddenElements: true })).toBeNull();
  expect(screen.queryByLabelText('Journal entry', { includeHiddenElements: true })).toBeNull();
}

describe('opening the Journal tab', () => {
  test('does not prompt while the lock is off', async () => {
    const app = await renderWithLock('rejected', false);

    await openTab('Journal');

    expect(app.authenticateOwner).not.toHaveBeenCalled();
  });

  test.each(['authenticated', 'unavailable'] as const)(
    'lists entries if the result is %s',
    async (result) => {
      await renderWithLock(result);

      await openTab('Journal');

      expect(getListedFirstLines()).toEqual([BODY]);
    },
  );

  test('shows no entry after a rejection', async () => {
    await renderWithLock('rejected');

    await openTab('Journal');

    expectLockedJournal();
  });

  test('requires authentication while the settings are unreadable', async () => {
    const app = await renderWithLock('rejected', false);
    app.corruptStore('settings');
    await app.relaunchApp();

    await openTab('Journal');

    expectLockedJournal();
  });

  test('unlocks although the prompt makes the app inactive', async () => {
    const app = await renderWithLock('rejected');
    app.authenticateOwner.mockImplementationOnce(async () => {
      app.appState.setStatus('inactive');
      return 'authenticated';
    });

    await openTab('Journal');
    await app.setAppStatus('active');

    expect(getListedFirstLines()).toEqual([BODY]);
  });

  test('ignores a success that arrives after the app entered the background', async () => {
    const app = await renderWithLock('rejected');
    app.authenticateOwner.mockImplementationOnce(async () => {
      app.appState.setStatus('background');
      return 'authenticated';
    });

    await openTab('Journal');
    await app.setAppStatus('active');

    expectLockedJournal();
  });
});

describe('after the background', () => {
  test('the editor and the list below it are locked', async () => {
    const app = await renderWithLock('authenticated');
    await openEntry();

    await app.reactivateApp();

    expectLockedJournal();
  });

  test('unlocking returns to the text being written', async () => {
    const app = await renderWithLock('authenticated');
    await writeNewEntry('Half a thought');
    await app.reactivateApp();

    await pressButton('Unlock journal');

    expect(getEditor()).toHaveDisplayValue('Half a thought');
  });

  test('the deletion dialog is closed', async () => {
    const app = await renderWithLock('authenticated');
    await openEntry();
    await pressButton('Delete entry');

    await app.reactivateApp();

    expect(screen.queryByText('Delete this entry?')).toBeNull();
  });

  test('Undo is no longer offered', async () => {
    const app = await renderWithLock('authenticated');
    await openEntry();
    await typeEntryBody('');
    await pressButton('Back');

    await app.reactivateApp();

    expect(screen.queryByText('Undo')).toBeNull();
  });

  test('leaving a locked, emptied editor keeps the stored text', async () => {
    const app = await renderWithLock('authenticated');
    await openEntry();
    await typeEntryBody('');
    await app.reactivateApp();

    await pressButton('Back');

    expect(app.readStore('journalEntries')).toMatchObject([{ body: BODY }]);
  });

  test('the Pause sheet opens without a prompt', async () => {
    const app = await renderWithLock('authenticated');
    await openTab('Journal');
    app.authenticateOwner.mockClear();

    await openPauseSheet(app);

    expect(screen.getByRole('button', { name: 'Put it down' })).toBeOnTheScreen();
    expect(app.authenticateOwner).not.toHaveBeenCalled();
  });

  test('a linked practice opens and closes without a prompt', async () => {
    const app = await renderWithLock('authenticated');
    await openEntry();
    app.authenticateOwner.mockClear();

    await app.reactivateApp();
    await runAction(() => app.linking.openUrl('ajar://breathe'));
    await pressButton('Close');

    expect(app.authenticateOwner).not.toHaveBeenCalled();
  });
});

describe('the "Lock journal" switch', () => {
  async function setLockSwitch(isEnabled: boolean) {
    await openYouRow('Privacy & data');
    await setSwitch('Lock journal', isEnabled);
  }

  test.each([
    { value: true, result: 'authenticated', expectedValue: true },
    { value: true, result: 'rejected', expectedValue: false },
    { value: true, result: 'unavailable', expectedValue: false },
    { value: false, result: 'authenticated', expectedValue: false },
    { value: false, result: 'rejected', expectedValue: true },
    { value: false, result: 'unavailable', expectedValue: false },
  ] as const)(
    'set to $value with the result $result becomes $expectedValue',
    async ({ value, result, expectedValue }) => {
      const app = await renderWithLock(result, !value);

      await setLockSwitch(value);

      expect(screen.getByRole('switch', { name: 'Lock journal' })).toHaveProp(
        'value',
        expectedValue,
      );
      expect(app.readStore('settings').journalLockEnabled).toBe(expectedValue);
    },
  );

  test('says that the lock needs a passcode', async () => {
    await renderWithLock('unavailable', false);

    await setLockSwitch(true);

    expect(screen.getByText(/needs an iPhone passcode/)).toBeOnTheScreen();
  });

  test('says that unreadable settings keep the lock on', async () => {
    const app = await renderWithLock('authenticated');
    app.corruptStore('settings');
    await app.relaunchApp();

    await setLockSwitch(false);

    expect(screen.getByText(/the lock stays on/)).toBeOnTheScreen();
  });
});
