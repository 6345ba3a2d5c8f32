import { fireEvent, screen } from '@testing-library/react-native';

import { runAction } from '@test/actions';
import { renderPlayer } from '@test/playerActions';

function getNativeSlider() {
  return screen.getByTestId('native-slider', { includeHiddenElements: true });
}

function fireSliderEvent(eventName, seconds) {
  return runAction(() => fireEvent(getNativeSlider(), eventName, seconds));
}

async function dragToPosition(seconds) {
  await fireSliderEvent('slidingStart', 0);
  await fireSliderEvent('valueChange', seconds);
}

test('holds the dragged position while playback advances', async () => {
  const app = await renderPlayer();

  await dragToPosition(300);
  await app.advanceSeconds(3);

  expect(getNativeSlider().props.value).toBe(300);
  expect(screen.getByText('5:00')).toBeOnTheScreen();
});

test('does not seek during a drag', async () => {
  const { audioPlayer } = await renderPlayer();

  await dragToPosition(300);

  expect(audioPlayer.getPositionSeconds()).toBe(0);
});

test('resumes from the position at which the drag ends', async () => {
  const app = await renderPlayer();
  await dragToPosition(300);

  await fireSliderEvent('slidingComplete', 300);
  await app.advanceSeconds(3);

  expect(screen.getByText('5:03')).toBeOnTheScreen();
});

test('a VoiceOver swipe up moves forward by a minute', async () => {
  await renderPlayer(5);
  const slider = screen.getByLabelText('Position');

  await runAction(() =>
    fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } }),
  );

  expect(slider).toHaveAccessibilityValue({ text: /^1\sminute 5\sseconds of 9\sminutes$/ });
});
