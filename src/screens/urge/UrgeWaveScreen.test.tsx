import { fireEvent, screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import { CORRUPT_VALUE } from '@dev/scenarios/builders';
import { pressButton, runAction, selectRadio } from '@test/actions';
import { buildUrgeSession, START_TIME } from '@test/builders';
import { createTestDevice } from '@test/createTestDevice';
import { advanceAnimations, rateUrge, stepSeconds } from '@test/practiceActions';
import { launchApp, renderApp } from '@test/renderApp';

async function startWave(rating = 7) {
  await pressButton('Urge Wave');
  await rateUrge(rating);
  await pressButton('Start');
}

async function finishWave(rating: number) {
  await pressButton('Finish early');
  await rateUrge(rating);
  await pressButton('Continue');
}

function getBoatTransform() {
  return getAnimatedStyle(screen.getByTestId('boat')).transform;
}

describe('the stored session', () => {
  test('exists from the start, so it survives termination', async () => {
    const app = await renderApp();
    await startWave(7);

    await app.terminateApp();

    expect(app.readStore('urgeSessions')).toEqual([
      {
        id: expect.any(String),
        at: START_TIME.toISOString(),
        durationSec: 90,
        before: 7,
        after: null,
      },
    ]);
  });

  test('is the only one that the second rating updates', async () => {
    const earlierSession = buildUrgeSession({ after: null });
    const app = await renderApp({ urgeSessions: [earlierSession] });
    await startWave(7);

    await finishWave(3);

    expect(app.readStore('urgeSessions')).toMatchObject([earlierSession, { before: 7, after: 3 }]);
  });

  test('keeps ratings of 0', async () => {
    const app = await renderApp();
    await startWave(0);

    await finishWave(0);

    expect(app.readStore('urgeSessions')).toMatchObject([{ before: 0, after: 0 }]);
  });

  test('has no second rating if the user closes instead of giving one', async () => {
    const app = await renderApp();
    await startWave();
    await app.advanceSeconds(90);

    await pressButton('Close');

    expect(app.readStore('urgeSessions')).toMatchObject([{ after: null }]);
  });

  test('is a new one after "Repeat"', async () => {
    const app = await renderApp();
    await startWave();
    await finishWave(6);

    await pressButton('Repeat');
    await pressButton('Start');

    expect(app.readStore('urgeSessions')).toMatchObject([{ after: 6 }, { after: null }]);
  });

  test('is written with both ratings by Retry after failed writes', async () => {
    const app = await renderApp();
    app.storage.setWritesFailing(true);
    await startWave(7);
    await finishWave(3);

    app.storage.setWritesFailing(false);
    await pressButton('Retry');

    expect(app.readStore('urgeSessions')).toMatchObject([{ before: 7, after: 3 }]);
  });
});

test('a failed write shows the save error', async () => {
  const app = await renderApp();
  app.storage.setWritesFailing(true);

  await startWave(7);
  await finishWave(3);

  expect(screen.getByText("Couldn't save. Try again.")).toBeOnTheScreen();
});

describe('with an unreadable store', () => {
  function launchWithUnreadableStore() {
    const device = createTestDevice();
    device.corruptStore('urgeSessions');
    return launchApp(device);
  }

  test('the setup screen shows the error', async () => {
    await launchWithUnreadableStore();

    await pressButton('Urge Wave');

    expect(screen.getByText("Couldn't open your Urge Waves")).toBeOnTheScreen();
  });

  test('a whole session leaves the stored value unchanged', async () => {
    const { storage } = await launchWithUnreadableStore();

    await startWave();
    await finishWave(3);

    expect(storage.values.get('ajar.urgeSessions')).toBe(CORRUPT_VALUE);
  });
});

test('the chosen length is used again after a relaunch', async () => {
  const app = await renderApp();
  await pressButton('Urge Wave');
  await selectRadio('180 s');

  await app.relaunchApp();
  await startWave();

  expect(screen.getByText('3:00 left')).toBeOnTheScreen();
});

test.each([
  [2, 'It went from 6 to 2.'],
  [6, 'It stayed at 6.'],
  [9, 'It went from 6 to 9.'],
])('a change from 6 to %i gets the same closing message', async (rating, expectedTitle) => {
  await renderApp();
  await startWave(6);

  await finishWave(rating);

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  expect(screen.getByText(/Checking now is fine, and so is leaving it/)).toBeOnTheScreen();
});

test('each of the six cues is announced once, with its stage', async () => {
  const app = await renderApp({ settings: { urgeDefaultSeconds: 60 } });
  await startWave();

  await stepSeconds(app, 60);

  const stages = app.accessibility.announcements.map((message) => message.split('.')[0]);
  expect(stages).toEqual(['Rising', 'Rising', 'Peaking', 'Peaking', 'Passing', 'Passing']);
});

test.each([
  ['increment', 4, 5],
  ['decrement', 1, 0],
  ['increment', 10, 10],
  ['decrement', 0, 0],
])("VoiceOver's %s takes the rating from %i to %i", async (actionName, rating, expectedRating) => {
  await renderApp();
  await pressButton('Urge Wave');
  await rateUrge(rating);
  const slider = screen.getByLabelText('Strength of the urge');

  await runAction(() => fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName } }));

  expect(slider).toHaveAccessibilityValue({ text: `${expectedRating} out of 10` });
});

test('the boat moves while no JavaScript timer fires', async () => {
  await renderApp();
  await startWave();
  const initialTransform = getBoatTransform();

  await advanceAnimations(2);

  expect(getBoatTransform()).not.toEqual(initialTransform);
});

test('the boat does not move under Reduce Motion', async () => {
  const { accessibility } = await renderApp();
  await runAction(() => accessibility.setReduceMotion(true));
  await startWave();
  const initialTransform = getBoatTransform();

  await advanceAnimations(2);

  expect(getBoatTransform()).toEqual(initialTransform);
});
