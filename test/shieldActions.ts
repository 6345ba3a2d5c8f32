import type { ShieldButton } from '@dev/fakes/screenTime/fakeShieldPress';

import { runAction } from './actions';
import { TOKEN_REF } from './builders';
import type { TestApp } from './renderApp';

/** Switches to a chosen app and presses a button on its shield. Ajar stays in the background. */
export async function pressShieldButton(app: TestApp, button: ShieldButton, tokenRef = TOKEN_REF) {
  await app.setAppStatus('background');
  await runAction(() => app.screenTime.pressShieldButton(tokenRef, button));
}

/** Presses "Open for…" on the shield and arrives in Ajar. */
export async function openPauseSheet(app: TestApp, tokenRef = TOKEN_REF) {
  await pressShieldButton(app, 'primary', tokenRef);
  await app.setAppStatus('active');
}
