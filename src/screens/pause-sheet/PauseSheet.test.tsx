import { fireEvent, screen } from '@testing-library/react-native';
import { ReduceMotion } from 'react-native-reanimated';

import { pressButton, runAction, selectRadio, showKeyboard, typeText } from '@test/actions';
import { START_TIME } from '@test/builders';
import { createTestDevice } from '@test/createTestDevice';
import { launchApp, renderApp } from '@test/renderApp';
import { openPauseSheet } from '@test/shieldActions';

const HOPE_LABEL = 'Your answer, optional';

async function renderSheet() {
  const app = await renderApp();
  await openPauseSheet(app);
  return app;
}

describe('choosing', () => {
  test('opening stores the complete event', async () => {
    const app = await renderSheet();
    await typeText(HOPE_LABEL, '  a reply\r\nfrom Sam 🙂 ');
    await selectRadio('10 min');

    await pressButton('Open for 10 min');

    expect(app.readStore('pauseEvents')).toEqual([
      {
        id: expect.any(String),
        kind: 'pause',
        at: START_TIME.toISOString(),
        hour: 21,
        weekday: 5,
        outcome: 'opened',
        openMinutes: 10,
        hope: 'a reply from Sam 🙂',
        appLabel: null,
      },
    ]);
  });

  test('the opened result shows the end time and the instruction to switch apps', async () => {
    await renderSheet();

    await pressButton('Open for 5 min');

    expect(screen.getByText("It's open until 21:05.")).toBeOnTheScreen();
    expect(screen.getByText('Go back to your app')).toBeOnTheScreen();
  });

  test('a double tap starts one Unlock', async () => {
    const app = await renderSheet();
    const button = screen.getByRole('button', { name: 'Open for 5 min' });

    await runAction(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(app.readStore('unlocks')).toHaveLength(1);
    expect(app.readStore('pauseEvents')).toHaveLength(1);
  });

  test('the second tap of a double tap does not close the put-down result', async () => {
    const app = await renderSheet();

    await pressButton('Put it down');
    await app.advanceSeconds(0.25);
    await pressButton('Done');

    expect(screen.getByText('It will be there later.')).toBeOnTheScreen();
  });

  test('the first of two simultaneous choices counts', async () => {
    const app = await renderSheet();

    await runAction(() => {
      fireEvent.press(screen.getByRole('button', { name: 'Open for 5 min' }));
      fireEvent.press(screen.getByRole('button', { name: 'Put it down' }));
    });

    expect(app.readStore('pauseEvents')).toMatchObject([{ outcome: 'opened' }]);
  });

  test('with an empty Instead List, the put-down result can add an item', async () => {
    const app = await renderSheet();
    await pressButton('Put it down');

    await typeText('New Instead List item', 'Stretch');
    await pressButton('Add item');

    expect(app.readStore('insteadItems')).toMatchObject([{ text: 'Stretch' }]);
  });
});

describe('input', () => {
  test('a hope over 120 characters is rejected with a message', async () => {
    await renderSheet();
    await typeText(HOPE_LABEL, 'a break');

    await typeText(HOPE_LABEL, 'x'.repeat(121));

    expect(screen.getByLabelText(HOPE_LABEL)).toHaveDisplayValue('a break');
    expect(screen.getByText(/room for 120 characters/)).toBeOnTheScreen();
  });

  test('a custom duration is used for the Unlock', async () => {
    const app = await renderSheet();
    await selectRadio('Custom');
    await typeText('Minutes', '42');

    await pressButton('Open for 42 min');

    expect(app.readStore('unlocks')).toMatchObject([{ minutes: 42 }]);
  });

  test('an invalid custom duration shows a message and leaves opening possible', async () => {
    await renderSheet();
    await selectRadio('Custom');

    await typeText('Minutes', '61');

    expect(screen.getByText('Enter a whole number from 1 to 60.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Open for 5 min' })).toBeEnabled();
  });

  test('the breath is hidden while the keyboard is visible', async () => {
    await renderSheet();

    await showKeyboard();

    expect(screen.getByTestId('pause-breath', { includeHiddenElements: true })).toHaveStyle({
      display: 'none',
    });
  });
});

describe('accessibility', () => {
  test('VoiceOver reaches the question first, then every control', async () => {
    await renderSheet();

    const texts = screen.getAllByText(/./).map((element) => element.props.children);

    expect(texts).toEqual([
      'What are you hoping to find?',
      '1 min',
      '5 min',
      '10 min',
      '15 min',
      'Custom',
      'Open for 5 min',
      'Put it down',
    ]);
    expect(screen.getByLabelText(HOPE_LABEL)).toBeOnTheScreen();
  });

  test('VoiceOver moves to the result', async () => {
    const { accessibility } = await renderSheet();
    const focusElement = jest.spyOn(accessibility, 'focusElement');

    await pressButton('Put it down');

    expect(focusElement.mock.lastCall[0].props.children).toBe('It will be there later.');
  });

  test('the sheet opens under Reduce Motion', async () => {
    const device = createTestDevice();
    device.accessibility.setReduceMotion(true);

    await openPauseSheet(await launchApp(device));

    expect(screen.getByText('What are you hoping to find?')).toBeOnTheScreen();
    // The test renderer has no layout, so only the props show that the sheet would be in view.
    expect(screen.UNSAFE_getByProps({ enablePanDownToClose: true }).props).toMatchObject({
      overrideReduceMotion: ReduceMotion.Never,
      animationConfigs: { duration: 1 },
    });
  });
});
