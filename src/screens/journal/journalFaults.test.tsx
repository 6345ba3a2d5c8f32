import { screen } from '@testing-library/react-native';

import { CORRUPT_VALUE } from '@dev/scenarios/builders';
import { openTab, pressButton, runAction } from '@test/actions';
import { createTestDevice } from '@test/createTestDevice';
import { getEditor, openEntry, typeEntryBody, writeNewEntry } from '@test/journalActions';
import { deferNextCall } from '@test/deferNextCall';
import { launchApp, renderApp, type TestApp } from '@test/renderApp';
import { deleteAllData } from '@test/youActions';

describe('0.5 s after a keystroke', () => {
  let app: TestApp;

  beforeEach(async () => {
    app = await renderApp();
    await writeNewEntry('Unsaved');
    await app.advanceSeconds(0.5);
  });

  test.each(['inactive', 'background'] as const)('the %s status saves the text', async (status) => {
    await app.setAppStatus(status);

    expect(app.readStore('journalEntries')).toMatchObject([{ body: 'Unsaved' }]);
  });

  test('a link saves the text', async () => {
    await runAction(() => app.linking.openUrl('ajar://breathe'));

    expect(app.readStore('journalEntries')).toMatchObject([{ body: 'Unsaved' }]);
  });

  test('a fatal error saves the text', async () => {
    await runAction(app.fatalErrors.emitFatalError);

    expect(app.readStore('journalEntries')).toMatchObject([{ body: 'Unsaved' }]);
  });

  test('an error that reaches the error boundary saves the text', async () => {
    // React logs the caught error.
    jest.mocked(console.error).mockImplementationOnce(() => undefined);
    jest.spyOn(app.accessibility, 'focusElement').mockImplementationOnce(() => {
      throw new Error('Simulated component error');
    });

    await pressButton('Delete entry');

    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
    expect(app.readStore('journalEntries')).toMatchObject([{ body: 'Unsaved' }]);
  });

  test('deleting all data during the pending save leaves no key', async () => {
    const finishWrite = deferNextCall(app.storage, 'setItem');
    await pressButton('Back');

    await deleteAllData();
    await runAction(finishWrite);
    await app.advanceSeconds(10);

    expect([...app.storage.values.keys()]).toEqual([]);
  });
});

describe('after a failed write and leaving the editor', () => {
  let app: TestApp;

  beforeEach(async () => {
    app = await renderApp();
    app.storage.setWritesFailing(true);
    await writeNewEntry('Unsaved');
    await app.advanceSeconds(2);
    await pressButton('Back');
  });

  test('the error stays visible', () => {
    expect(screen.getByText("Couldn't save. Try again.")).toBeOnTheScreen();
  });

  test('the entry reopens with its text', async () => {
    await openEntry();

    expect(getEditor()).toHaveDisplayValue('Unsaved');
  });

  test('a successful retry stores the text', async () => {
    app.storage.setWritesFailing(false);

    await pressButton('Retry');

    expect(app.readStore('journalEntries')).toMatchObject([{ body: 'Unsaved' }]);
  });
});

test('a slow autosave cannot overwrite a later one', async () => {
  const app = await renderApp();
  await writeNewEntry('First');
  const finishFirstWrite = deferNextCall(app.storage, 'setItem');
  await app.advanceSeconds(2);
  await typeEntryBody('Second');
  await app.advanceSeconds(2);

  await runAction(finishFirstWrite);

  expect(app.readStore('journalEntries')).toMatchObject([{ body: 'Second' }]);
});

describe('a corrupt journal value', () => {
  let app: TestApp;

  beforeEach(async () => {
    const device = createTestDevice();
    device.corruptStore('journalEntries');
    app = await launchApp(device);
    await openTab('Journal');
  });

  test('shows an error and offers no new entry', () => {
    expect(screen.getByText("Couldn't open your journal")).toBeOnTheScreen();
    expect(screen.queryByText('New entry')).toBeNull();
  });

  test('is unchanged by a retry, the background and termination', async () => {
    await pressButton('Try again');
    await app.setAppStatus('background');
    await app.terminateApp();

    expect(app.storage.values.get('ajar.journalEntries')).toBe(CORRUPT_VALUE);
  });

  test('is replaced by a confirmed reset', async () => {
    await pressButton('Reset');
    await pressButton('Reset your journal');

    expect(screen.getByText('Nothing written yet')).toBeOnTheScreen();
  });
});

test('null after a failed read is not shown as an empty journal', async () => {
  const app = await renderApp();
  jest
    .spyOn(app.storage, 'getItem')
    .mockRejectedValueOnce(new Error('Simulated read failure'))
    .mockResolvedValueOnce(null);
  await openTab('Journal');

  await pressButton('Try again');

  expect(screen.getByText("Couldn't open your journal")).toBeOnTheScreen();
});
