import { screen } from '@testing-library/react-native';

import { pressButton, selectRadio } from '@test/actions';
import { OTHER_TOKEN_REF, TOKEN_REF } from '@test/builders';
import { renderApp } from '@test/renderApp';
import { openPauseSheet } from '@test/shieldActions';

async function openAppForOneMinute() {
  const app = await renderApp();
  await openPauseSheet(app);
  await selectRadio('1 min');
  await pressButton('Open for 1 min');
  await pressButton('Done');
  return app;
}

test('"Open for 1 min" removes the shield of that app only', async () => {
  const { screenTime } = await openAppForOneMinute();

  expect(screenTime.isShielded(TOKEN_REF)).toBe(false);
  expect(screenTime.isShielded(OTHER_TOKEN_REF)).toBe(true);
});

test('the shield is back after 70 s', async () => {
  const app = await openAppForOneMinute();

  await app.advanceSeconds(70);

  expect(app.screenTime.isShielded(TOKEN_REF)).toBe(true);
  expect(screen.getByText('Pauses on for 2 apps')).toBeOnTheScreen();
});

test('the Unlock is stored as expired after 70 s', async () => {
  const app = await openAppForOneMinute();

  await app.advanceSeconds(70);

  expect(app.readStore('unlocks')).toMatchObject([
    { tokenRef: TOKEN_REF, minutes: 1, state: 'expired' },
  ]);
});
