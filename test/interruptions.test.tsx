import { screen } from '@testing-library/react-native';

import { dismissSheet, openTab, pressButton, runAction } from '@test/actions';
import { buildPauseEvent } from '@test/builders';
import { crashRender } from '@test/crashRender';
import { writeNewEntry } from '@test/journalActions';
import { renderApp } from '@test/renderApp';
import { openPauseSheet } from '@test/shieldActions';
import { openYouRow } from '@test/youActions';

describe('deleted history does not return', () => {
  async function deleteAllHistory() {
    await openYouRow('Privacy & data');
    await pressButton('Pause history');
    await pressButton('Delete all history');
    await pressButton('Delete history');
  }

  test('for a request that was still pending', async () => {
    const app = await renderApp({ pauseEvents: [buildPauseEvent()] });
    await openPauseSheet(app);
    await dismissSheet();

    await deleteAllHistory();
    await app.advanceSeconds(600);
    await app.relaunchApp();

    expect(app.readStore('pauseEvents')).toEqual([]);
  });

  test('for an event whose first write failed', async () => {
    const app = await renderApp();
    app.storage.setWritesFailing(true);
    await openPauseSheet(app);
    await pressButton('Put it down');
    await dismissSheet();
    app.storage.setWritesFailing(false);
    await pressButton('Retry');

    await deleteAllHistory();
    await app.setAppStatus('background');

    expect(app.readStore('pauseEvents')).toEqual([]);
  });
});

test('unsaved text survives a restart after a crash', async () => {
  const app = await renderApp();
  app.storage.setWritesFailing(true);
  await writeNewEntry('Not stored yet');

  await crashRender(app);
  await pressButton('Restart Ajar');
  await openTab('Journal');

  expect(screen.getByText('Not stored yet')).toBeOnTheScreen();
  expect(screen.getByText("Couldn't save. Try again.")).toBeOnTheScreen();
});

test.each([
  ['Urge Wave', 'How strong is the urge right now?'],
  ['Breathe', 'Pick a rhythm'],
])('%s restarts after 10 minutes in the background', async (practiceName, setupTitle) => {
  const app = await renderApp();
  await pressButton(practiceName);
  await pressButton('Start');

  await app.setAppStatus('background');
  await app.advanceSeconds(600);
  await app.setAppStatus('active');

  expect(screen.getByText(setupTitle)).toBeOnTheScreen();
});

test("a link closes a tab's dialog", async () => {
  const app = await renderApp();
  app.corruptStore('journalEntries');
  await openTab('Journal');
  await pressButton('Reset');

  await runAction(() => app.linking.openUrl('ajar://breathe'));

  expect(screen.getByText('Pick a rhythm')).toBeOnTheScreen();
});
