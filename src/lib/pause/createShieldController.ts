import { createObservable, type Observable } from '@/lib/createObservable';
import type { Stores } from '@/lib/storage/createStores';
import type { ActiveUnlock, AuthorizationResult } from '@/services/ScreenTime';
import type { Services } from '@/services/Services';

import type { ScreenTimeQueue } from './createScreenTimeQueue';
import { findExpiredUnlocks, mergeUnlocks } from './unlocks';

export interface ShieldController {
  /** Null until the authorization status has been read. */
  hasAccess: Observable<boolean | null>;
  activeUnlocks: Observable<ActiveUnlock[]>;
  /** Makes the shields match the stores and sweeps the Unlocks. Call it inside a queue task. */
  reconcileShields: () => Promise<void>;
  /** Resolves to null on failure, after removing every shield. */
  startUnlock: (tokenRef: string, minutes: number) => Promise<ActiveUnlock | null>;
  cancelUnlocks: () => Promise<void>;
  requestAccess: () => Promise<AuthorizationResult>;
}

export function createShieldController(
  { clock, screenTime }: Services,
  stores: Stores,
  { enqueueTask, guardCall, hasFault }: ScreenTimeQueue,
): ShieldController {
  const hasAccess = createObservable<boolean | null>(null);
  const activeUnlocks = createObservable<ActiveUnlock[]>([]);

  function setActiveUnlocks(unlocks: ActiveUnlock[]): void {
    activeUnlocks.setValue(unlocks);
    void stores.unlocks.update((storedUnlocks) =>
      mergeUnlocks(storedUnlocks, unlocks, clock.getNow()),
    );
  }

  function clearSelection(): void {
    void stores.appSelection.update(() => null);
  }

  async function refreshAccess(): Promise<boolean> {
    const status = await guardCall(screenTime.getAuthorizationStatus);
    // Revocation voids the tokens. `notDetermined` can be transient, so it deletes nothing.
    if (status === 'denied' && stores.appSelection.getValue().data) clearSelection();
    hasAccess.setValue(status === 'approved');
    return status === 'approved';
  }

  /** Resolves to false if a store is unreadable. The extensions then keep their configuration. */
  async function applyConfiguration(): Promise<boolean> {
    const settings = stores.settings.getValue().data;
    const selection = stores.appSelection.getValue().data;
    const isPausingOff = settings?.pausingEnabled === false;

    if (isPausingOff || selection === null || !hasAccess.getValue()) {
      screenTime.removeAllShields();
      if (isPausingOff) await guardCall(screenTime.cancelUnlocks);
      return true;
    }
    if (!settings || !selection) return false;
    const insteadItems = stores.insteadItems.getValue().data ?? [];
    await guardCall(() =>
      screenTime.applyConfiguration({
        selectionBlob: selection.selectionBlob,
        defaultOpenMinutes: settings.defaultOpenMinutes,
        insteadItemTexts: insteadItems.map((item) => item.text),
      }),
    );
    return true;
  }

  async function sweepUnlocks(): Promise<void> {
    const storedUnlocks = stores.unlocks.getValue().data ?? [];
    for (const { tokenRef } of findExpiredUnlocks(storedUnlocks, clock.getNow())) {
      await guardCall(() => screenTime.applyShield(tokenRef));
    }
    setActiveUnlocks(await guardCall(screenTime.getActiveUnlocks));
  }

  async function reconcileShields(): Promise<void> {
    await refreshAccess();
    const isApplied = await applyConfiguration();
    await sweepUnlocks();
    if (isApplied) hasFault.setValue(false);
  }

  return {
    hasAccess,
    activeUnlocks,
    reconcileShields,
    startUnlock: (tokenRef, minutes) =>
      enqueueTask(async () => {
        const unlock = await guardCall(() => screenTime.removeShield(tokenRef, minutes));
        setActiveUnlocks(await guardCall(screenTime.getActiveUnlocks));
        return unlock;
      }),
    cancelUnlocks: async () => {
      await enqueueTask(async () => {
        await guardCall(screenTime.cancelUnlocks);
        await reconcileShields();
      });
    },
    requestAccess: async () => {
      // Tokens from before a revocation stay void when access is granted again.
      if ((await enqueueTask(refreshAccess)) === false) clearSelection();
      const result = await screenTime
        .requestAuthorization()
        .catch((): AuthorizationResult => ({ status: 'denied', reason: 'unknown' }));
      await enqueueTask(reconcileShields);
      return result;
    },
  };
}
