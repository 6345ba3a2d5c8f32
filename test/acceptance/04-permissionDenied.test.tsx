import { screen } from '@testing-library/react-native';

import { pressButton } from '@test/actions';
import { writeNewEntry } from '@test/journalActions';
import { skipWelcome } from '@test/onboardingActions';
import { renderApp } from '@test/renderApp';

async function refuseScreenTimeAccess() {
  const app = await renderApp({
    isFreshInstall: true,
    screenTimeState: { authorizationResponse: { status: 'denied', reason: 'refused' } },
  });
  await skipWelcome();
  await pressButton('Allow access');
  await pressButton('Not now');
  return app;
}

test('Pause home shows that access is needed', async () => {
  await refuseScreenTimeAccess();

  expect(screen.getByText('Off: Screen Time access needed')).toBeOnTheScreen();
});

test('Breathe runs to its end', async () => {
  const app = await refuseScreenTimeAccess();

  await pressButton('Breathe');
  await pressButton('Start');
  await app.advanceSeconds(60);

  expect(screen.getByText('Let the count go.')).toBeOnTheScreen();
});

test('the journal stores an entry', async () => {
  const app = await refuseScreenTimeAccess();

  await writeNewEntry('Still here');
  await pressButton('Back');

  expect(app.readStore('journalEntries')).toMatchObject([{ body: 'Still here' }]);
});
