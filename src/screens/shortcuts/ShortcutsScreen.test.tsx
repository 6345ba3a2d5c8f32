import { screen } from '@testing-library/react-native';

import { pressButton } from '@test/actions';
import { startBreathe } from '@test/practiceActions';
import { renderApp } from '@test/renderApp';
import { openYouRow } from '@test/youActions';

test.each(['stuck', 'urge', 'breathe'])('offers ajar://%s for copying', async (id) => {
  await renderApp();

  await openYouRow('Shortcuts');

  expect(screen.getByText(`ajar://${id}`)).toHaveProp('selectable', true);
});

test('stays open over an ending while the user is in another app', async () => {
  const app = await renderApp();
  await startBreathe('Box', '1 min');
  await app.advanceSeconds(60);
  await pressButton('Get here from any app');

  await app.reactivateApp();

  expect(screen.getByRole('heading', { name: 'Shortcuts' })).toBeOnTheScreen();
});
