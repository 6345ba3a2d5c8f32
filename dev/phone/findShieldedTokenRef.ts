import type { FakeScreenTimeState } from '../fakes/screenTime/fakeScreenTimeState';
import { decodeSelectionBlob } from '../fakes/screenTime/fakeSelection';
import type { InstalledApp } from './installedApps';

/** The token whose shield covers `app`, or null. An app's own token overrides its category's. */
export function findShieldedTokenRef(
  { configuration, shieldedTokenRefs }: FakeScreenTimeState,
  app: InstalledApp,
): string | null {
  const selection = configuration ? decodeSelectionBlob(configuration.selectionBlob) : [];
  const appTokenRef = `app:${app.name}`;
  const tokenRef = selection.includes(appTokenRef) ? appTokenRef : `category:${app.categoryName}`;
  return shieldedTokenRefs.includes(tokenRef) ? tokenRef : null;
}
