import { pressButton } from './actions';
import { OTHER_TOKEN_REF, TOKEN_REF } from './builders';
import type { TestApp } from './renderApp';

export async function skipWelcome() {
  await pressButton('Continue');
  await pressButton('Continue');
  await pressButton('Continue');
}

/** Opens the system picker and chooses `tokenRefs`. Null cancels it. */
export async function pickApps(
  app: TestApp,
  tokenRefs: string[] | null = [TOKEN_REF, OTHER_TOKEN_REF],
) {
  app.screenTime.updateState({ pickerResponse: tokenRefs });
  await pressButton(/^(Choose|Change) apps$/);
}

export async function completeOnboarding(app: TestApp) {
  await skipWelcome();
  await pressButton('Allow access');
  await pickApps(app);
  await pressButton('Save');
}
