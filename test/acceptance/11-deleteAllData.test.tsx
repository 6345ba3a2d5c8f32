import { screen } from '@testing-library/react-native';

import { renderApp } from '@test/renderApp';
import { deleteAllData } from '@test/youActions';

test('removes every storage key', async () => {
  const { storage } = await renderApp();

  await deleteAllData();

  expect([...storage.values.keys()]).toEqual([]);
  expect(screen.getByRole('button', { name: 'Continue' })).toBeOnTheScreen();
});
