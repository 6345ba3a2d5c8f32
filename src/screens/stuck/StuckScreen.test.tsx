import { screen } from '@testing-library/react-native';

import { dismissSheet, pressButton, selectRadio, showKeyboard, typeText } from '@test/actions';
import { buildInsteadItems, START_TIME, TOKEN_REF } from '@test/builders';
import type { TestDeviceOptions } from '@test/createTestDevice';
import { getBreathCount } from '@test/practiceActions';
import { renderApp } from '@test/renderApp';
import { openPauseSheet } from '@test/shieldActions';

const FIELD_LABEL = 'Your own next thing';
const ADD_LABEL = 'Add to my Instead List';
const LOCK_LABEL = 'Lock my phone for now';

async function openStep(stepNumber: number) {
  await pressButton("I'm stuck scrolling");
  for (let index = 1; index < stepNumber; index++) await pressButton('Next');
}

async function renderStep(stepNumber: number, options?: TestDeviceOptions) {
  const app = await renderApp({
    insteadItems: buildInsteadItems(['Make tea', 'Stretch']),
    ...options,
  });
  await openStep(stepNumber);
  return app;
}

describe('the stored event', () => {
  test('does not exist before the first Next', async () => {
    const app = await renderStep(1);

    await pressButton('Close');

    expect(app.readStore('pauseEvents')).toEqual([]);
  });

  test('is dismissed after leaving early', async () => {
    const app = await renderStep(2);

    await pressButton('Close');

    expect(app.readStore('pauseEvents')).toEqual([
      {
        id: expect.any(String),
        kind: 'stuck',
        at: START_TIME.toISOString(),
        hour: 21,
        weekday: 5,
        outcome: 'dismissed',
        openMinutes: null,
        hope: null,
        appLabel: null,
      },
    ]);
  });

  test.each([
    ['dismissed', 'Done'],
    ['put_down', LOCK_LABEL],
  ])('is %s after "%s", with the time of the first Next', async (outcome, buttonName) => {
    const app = await renderStep(3);
    await app.advanceSeconds(30);

    await pressButton(buttonName);

    expect(app.readStore('pauseEvents')).toMatchObject([{ outcome, at: START_TIME.toISOString() }]);
  });

  test('is not duplicated by Back and Next', async () => {
    const app = await renderStep(2);

    await pressButton('Back');
    await pressButton('Next');

    expect(app.readStore('pauseEvents')).toHaveLength(1);
  });

  test('is a new one for each run', async () => {
    const app = await renderStep(2);
    await pressButton('Close');

    await openStep(2);

    expect(app.readStore('pauseEvents')).toHaveLength(2);
  });

  test('is written once by Retry after failed writes', async () => {
    const app = await renderApp();
    app.storage.setWritesFailing(true);
    await openStep(3);
    await pressButton(LOCK_LABEL);

    app.storage.setWritesFailing(false);
    await pressButton('Retry');

    expect(app.readStore('pauseEvents')).toMatchObject([{ outcome: 'put_down' }]);
  });
});

test('the breath timer pauses while the Pause sheet covers it', async () => {
  const app = await renderStep(2);
  await app.advanceSeconds(2);

  await openPauseSheet(app);
  await app.advanceSeconds(20);
  await dismissSheet();

  expect(getBreathCount()).toBe(3);
});

describe('choosing one next thing', () => {
  test('Done repeats the selected item', async () => {
    await renderStep(3);
    await selectRadio('Stretch');

    await pressButton('Done');

    expect(screen.getByText('Next: Stretch')).toBeOnTheScreen();
  });

  test('typed text replaces the selected item', async () => {
    await renderStep(3);
    await selectRadio('Stretch');

    await typeText(FIELD_LABEL, ' Feed\nthe cat ');
    await pressButton(LOCK_LABEL);

    expect(screen.getByText('Next: Feed the cat')).toBeOnTheScreen();
  });

  test('typed text survives Back', async () => {
    await renderStep(3);
    await typeText(FIELD_LABEL, 'Feed the cat');

    await pressButton('Back');
    await pressButton('Next');

    expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('Feed the cat');
  });

  test('text over 80 characters is rejected with a message', async () => {
    await renderStep(3);

    await typeText(FIELD_LABEL, 'a'.repeat(81));

    expect(screen.getByText(/room for 80 characters/)).toBeOnTheScreen();
  });

  test('typed text can be added to an empty Instead List', async () => {
    const app = await renderStep(3, { insteadItems: [] });
    await typeText(FIELD_LABEL, 'Feed the cat ');

    await pressButton(ADD_LABEL);

    expect(app.readStore('insteadItems')).toMatchObject([{ text: 'Feed the cat', position: 0 }]);
  });

  test('an added item is selected', async () => {
    await renderStep(3);
    await typeText(FIELD_LABEL, 'Feed the cat');

    await pressButton(ADD_LABEL);

    expect(screen.getByRole('radio', { name: 'Feed the cat' })).toBeChecked();
  });

  test.each(['   ', ' make  TEA'])('there is no offer to add "%s"', async (text) => {
    await renderStep(3);

    await typeText(FIELD_LABEL, text);

    expect(screen.queryByRole('button', { name: ADD_LABEL })).toBeNull();
  });

  test('the list is hidden while the keyboard is open', async () => {
    await renderStep(3);

    await showKeyboard();

    expect(screen.queryByRole('radio')).toBeNull();
    expect(screen.getByLabelText(FIELD_LABEL)).toBeVisible();
  });
});

describe('"Lock my phone for now"', () => {
  test('cancels an active Unlock', async () => {
    const app = await renderApp();
    await openPauseSheet(app);
    await pressButton('Open for 5 min');
    await pressButton('Done');
    await openStep(3);

    await pressButton(LOCK_LABEL);

    expect(app.screenTime.isShielded(TOKEN_REF)).toBe(true);
    expect(app.readStore('unlocks')).toMatchObject([{ state: 'cancelled' }]);
  });

  test('works with Screen Time access denied', async () => {
    await renderStep(3, { screenTimeState: { authorizationStatus: 'denied' } });

    await pressButton(LOCK_LABEL);

    expect(screen.getByText('Press the side button.')).toBeOnTheScreen();
  });

  test('closes when the app enters the background', async () => {
    const app = await renderStep(3);
    await pressButton(LOCK_LABEL);

    await app.reactivateApp();

    expect(screen.getByRole('button', { name: 'Edit apps' })).toBeOnTheScreen();
  });
});
