import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { EASING_ANXIETY_SCRIPT } from '@/data/recordings/easingAnxietyScript';
import { pressButton } from '@test/actions';
import { renderPlayer } from '@test/playerActions';

const [START_SECONDS, SENTENCE] = EASING_ANXIETY_SCRIPT[2].segments[0];

async function renderTranscript() {
  const app = await renderPlayer();
  await pressButton('Show transcript');
  fireEvent(screen.getByText(SENTENCE), 'layout', { nativeEvent: { layout: { y: 1064 } } });
  ScrollView.prototype.scrollTo.mockClear();
  return app;
}

test('shows every sentence of the script', async () => {
  await renderTranscript();

  const segments = EASING_ANXIETY_SCRIPT.flatMap((section) => section.segments);
  expect(segments.filter(([, text]) => screen.queryByText(text) === null)).toEqual([]);
});

test('highlights the sentence being spoken', async () => {
  const app = await renderTranscript();

  await app.advanceSeconds(START_SECONDS + 1);

  expect(screen.getByRole('button', { selected: true })).toHaveTextContent(SENTENCE);
});

test('scrolls to the sentence being spoken', async () => {
  const app = await renderTranscript();

  await app.advanceSeconds(START_SECONDS);

  expect(ScrollView.prototype.scrollTo.mock.calls).toEqual([[{ y: 1000, animated: true }]]);
});

test('stops scrolling after the user drags it', async () => {
  const app = await renderTranscript();

  fireEvent(screen.getByText(SENTENCE), 'scrollBeginDrag');
  await app.advanceSeconds(START_SECONDS);

  expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
});

test('plays from a pressed sentence', async () => {
  const { audioPlayer } = await renderTranscript();
  await pressButton('Pause audio');

  await pressButton(SENTENCE);

  expect(audioPlayer.getPositionSeconds()).toBe(START_SECONDS);
  expect(audioPlayer.isPlaying()).toBe(true);
});
