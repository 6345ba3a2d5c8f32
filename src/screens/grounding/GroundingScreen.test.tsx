import { screen } from '@testing-library/react-native';

import { openTab, pressButton } from '@test/actions';
import { renderApp } from '@test/renderApp';

/** Grounding needs no permission, so every test runs with Screen Time access denied. */
async function openCard(title: string, cardIndex: number) {
  await renderApp({ screenTimeState: { authorizationStatus: 'denied' } });
  await openTab('Ground');
  await pressButton(title);
  for (let index = 0; index < cardIndex; index++) await pressButton('Next');
}

test.each([
  ['5-4-3-2-1 senses', 'This is where you are.'],
  ['Feet on floor', 'The floor is still there.'],
  ['Name five blues', 'Let the other colours back in.'],
])('%s has a closing card after five steps', async (title, expectedHeading) => {
  await openCard(title, 5);

  expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
});

test('Back returns to the previous step', async () => {
  await openCard('5-4-3-2-1 senses', 2);

  await pressButton('Back');

  expect(screen.getByText('Find four things you can feel.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Step 2 of 5')).toBeOnTheScreen();
});

test('Back is disabled on the first step', async () => {
  await openCard('Feet on floor', 0);

  expect(screen.getByRole('button', { name: 'Back' })).toBeDisabled();
});

test.each([
  ['Close', 2],
  ['Done', 5],
])('%s on the card at index %i returns to the Ground tab', async (buttonName, cardIndex) => {
  await openCard('Name five blues', cardIndex);

  await pressButton(buttonName);

  expect(screen.getByText('When your mind is busy')).toBeOnTheScreen();
});
