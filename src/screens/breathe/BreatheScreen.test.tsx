import { screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import { pressButton, runAction, setSwitch } from '@test/actions';
import {
  advanceAnimations,
  getBreathCount,
  startBreathe,
  stepSeconds,
} from '@test/practiceActions';
import { renderApp } from '@test/renderApp';

function getStyle(testId: string) {
  return getAnimatedStyle(screen.getByTestId(testId));
}

test('"Repeat" keeps the chosen pattern and length', async () => {
  const app = await renderApp();
  await startBreathe('Even', '3 min');
  await app.advanceSeconds(180);

  await pressButton('Repeat');

  expect(screen.getByRole('radio', { name: 'Even' })).toBeChecked();
  expect(screen.getByRole('radio', { name: '3 min' })).toBeChecked();
});

test('each phase is announced once', async () => {
  const app = await renderApp();
  await startBreathe('Box');

  await stepSeconds(app, 15);

  expect(app.accessibility.announcements).toEqual(['Breathe in', 'Hold', 'Breathe out', 'Hold']);
});

test('the count is correct after a stall', async () => {
  const { clock } = await renderApp();
  await startBreathe('Box');

  await runAction(() => clock.stallSeconds(26.5));

  expect(screen.getByText('Breathe out')).toBeOnTheScreen();
  expect(getBreathCount()).toBe(3);
});

describe('haptics', () => {
  test('in, hold and out each have their own effect', async () => {
    const app = await renderApp();
    await startBreathe('Box');

    await stepSeconds(app, 15);

    expect(app.haptics.playedEffects).toEqual(['heavy', 'light', 'soft', 'light']);
  });

  test('the end plays one effect of its own', async () => {
    const app = await renderApp();
    await startBreathe('Box', '1 min');
    await app.advanceSeconds(59);
    app.haptics.playedEffects.length = 0;

    await app.advanceSeconds(1);

    expect(app.haptics.playedEffects).toEqual(['success']);
  });

  test('the phases missed during a stall play nothing', async () => {
    const { clock, haptics } = await renderApp();
    await startBreathe('Box');

    await runAction(() => clock.stallSeconds(26.5));

    expect(haptics.playedEffects).toEqual(['heavy', 'soft']);
  });

  test('nothing plays in the background', async () => {
    const app = await renderApp();
    await startBreathe();

    await app.setAppStatus('background');
    await stepSeconds(app, 20);

    expect(app.haptics.playedEffects).toEqual(['heavy']);
  });

  test('nothing plays after leaving', async () => {
    const app = await renderApp();
    await startBreathe();

    await pressButton('Close');
    await app.advanceSeconds(60);

    expect(app.haptics.playedEffects).toEqual(['heavy']);
  });

  test('nothing plays while breathHaptics is off', async () => {
    const app = await renderApp({ settings: { breathHaptics: false } });
    await startBreathe();

    await app.advanceSeconds(60);

    expect(app.haptics.playedEffects).toEqual([]);
  });

  test('the switch is stored as breathHaptics', async () => {
    const app = await renderApp();
    await pressButton('Breathe');

    await setSwitch('Gentle taps', false);

    expect(app.readStore('settings').breathHaptics).toBe(false);
  });
});

describe('shape', () => {
  test('a pattern without holds has no marker', async () => {
    await renderApp();

    await startBreathe('Even');

    expect(screen.queryByTestId('box-marker')).toBeNull();
  });

  test('it animates while no JavaScript timer fires', async () => {
    await renderApp();
    await startBreathe('Even');

    await advanceAnimations(5);
    expect(getStyle('breath-fill').transform).toEqual([{ scale: expect.closeTo(1) }]);

    await advanceAnimations(5);
    expect(getStyle('breath-fill').transform).toEqual([{ scale: expect.closeTo(0.62) }]);
  });

  test('it does not animate while paused', async () => {
    const app = await renderApp();
    await startBreathe('Even');
    await app.advanceSeconds(5);

    await pressButton('Pause');
    await advanceAnimations(3);

    expect(getStyle('breath-fill').transform).toEqual([{ scale: 1 }]);
  });

  test('under Reduce Motion it fades at a constant size', async () => {
    const { accessibility } = await renderApp();
    await runAction(() => accessibility.setReduceMotion(true));
    await startBreathe('Box');

    await advanceAnimations(2);

    expect(getStyle('breath-fill')).toMatchObject({
      opacity: expect.closeTo(0.5, 1),
      transform: [{ scale: 1 }],
    });
  });

  test('under Reduce Motion the marker stays in one position for a phase', async () => {
    const { accessibility } = await renderApp();
    await runAction(() => accessibility.setReduceMotion(true));
    await startBreathe('Box');
    const initialTransform = getStyle('box-marker').transform;

    await advanceAnimations(2);

    expect(getStyle('box-marker')).toMatchObject({
      opacity: expect.closeTo(1),
      transform: initialTransform,
    });
  });
});
