import { screen } from '@testing-library/react-native';
import { subHours } from 'date-fns/subHours';

import { pressButton, selectRadio } from '@test/actions';
import { OTHER_TOKEN_REF, START_TIME, TOKEN_REF } from '@test/builders';
import { launchApp, renderApp } from '@test/renderApp';
import { openPauseSheet, pressShieldButton } from '@test/shieldActions';

async function startUnlock(app, minutes, tokenRef = TOKEN_REF) {
  await openPauseSheet(app, tokenRef);
  await selectRadio(`${minutes} min`);
  await pressButton(`Open for ${minutes} min`);
  await pressButton('Done');
}

async function expectShieldAfterSeconds(app, seconds, tokenRef = TOKEN_REF) {
  await app.advanceSeconds(seconds - 3);
  expect(app.screenTime.isShielded(tokenRef)).toBe(false);
  await app.advanceSeconds(3);
  expect(app.screenTime.isShielded(tokenRef)).toBe(true);
}

describe('the shield returns on time and not before', () => {
  test('while the app is not running', async () => {
    const app = await renderApp();
    await startUnlock(app, 1);

    await app.terminateApp();

    await expectShieldAfterSeconds(app, 60);
  });

  test('after a relaunch during the Unlock', async () => {
    const app = await renderApp();
    await startUnlock(app, 5);
    await app.advanceSeconds(100);

    await app.relaunchApp();

    await expectShieldAfterSeconds(app, 200);
  });

  test('after a timeout during the Unlock', async () => {
    const app = await renderApp();
    await startUnlock(app, 5);
    jest.spyOn(app.screenTime, 'applyConfiguration').mockReturnValueOnce(new Promise(() => {}));

    await app.reactivateApp();
    await app.advanceSeconds(3);
    await pressButton('Try again');

    await expectShieldAfterSeconds(app, 297);
  });

  test('for two apps with overlapping Unlocks', async () => {
    const app = await renderApp();

    await startUnlock(app, 5, TOKEN_REF);
    await startUnlock(app, 1, OTHER_TOKEN_REF);

    await expectShieldAfterSeconds(app, 60, OTHER_TOKEN_REF);
    await expectShieldAfterSeconds(app, 240, TOKEN_REF);
  });

  test('for a second Unlock that starts before the first is swept', async () => {
    const app = await renderApp();
    await startUnlock(app, 1);
    await app.terminateApp();
    await app.advanceSeconds(70);
    await pressShieldButton(app, 'primary');
    await pressShieldButton(app, 'primary');

    await launchApp(app);

    await expectShieldAfterSeconds(app, 300);
  });

  test('for 25 consecutive Unlocks', async () => {
    const app = await renderApp();

    for (let unlockIndex = 0; unlockIndex < 25; unlockIndex += 1) {
      await startUnlock(app, 1);
      await expectShieldAfterSeconds(app, 60);
    }
  });
});

test('setting the clock back does not extend an Unlock', async () => {
  const app = await renderApp();
  await startUnlock(app, 1);

  app.clock.setWallClock(subHours(START_TIME, 3));
  await app.advanceSeconds(60);

  expect(app.screenTime.isShielded(TOKEN_REF)).toBe(true);
  expect(screen.getByText('Pauses on for 2 apps')).toBeOnTheScreen();
});

test('the sweep at launch calls applyShield for an expired Unlock', async () => {
  const app = await renderApp();
  await startUnlock(app, 1);
  await app.terminateApp();
  await app.advanceSeconds(70);
  const applyShield = jest.spyOn(app.screenTime, 'applyShield');

  await launchApp(app);

  expect(applyShield.mock.calls).toEqual([[TOKEN_REF]]);
});
