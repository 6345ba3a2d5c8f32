import { screen } from '@testing-library/react-native';

import { openTab } from '@test/actions';
import { renderApp } from '@test/renderApp';
import { openYouRow } from '@test/youActions';

import { version } from '../../../package.json';

test.each(['Instead List', 'Shortcuts'])('opens %s', async (title) => {
  await renderApp();

  await openYouRow(title);

  expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
});

test('shows how many apps are chosen', async () => {
  await renderApp();

  await openTab('You');

  expect(screen.getByText('2 apps chosen')).toBeOnTheScreen();
});

test('"Edit apps" opens the app picker', async () => {
  await renderApp();

  await openYouRow('Edit apps');

  expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
});

test("Privacy & data says that the data won't move to a new phone", async () => {
  await renderApp();

  await openYouRow('Privacy & data');

  expect(screen.getByText(/backups, so it won't move to a new phone/)).toBeOnTheScreen();
});

describe('About and safety', () => {
  beforeEach(async () => {
    await renderApp();
    await openYouRow('About and safety');
  });

  test('makes the safety statements', () => {
    expect(
      screen.getByText(/not therapy, diagnosis, treatment or a crisis service/),
    ).toBeOnTheScreen();
    expect(
      screen.getByText(/immediate danger, call your local emergency number/),
    ).toBeOnTheScreen();
  });

  test('shows the version in package.json', () => {
    expect(screen.getByText(`Version ${version}`)).toBeOnTheScreen();
  });

  test('has no control but Back', () => {
    expect(screen.getByRole(/button|link/)).toHaveAccessibleName('Back');
  });
});
