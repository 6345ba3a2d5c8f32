import { max } from 'date-fns/max';

import type { AppSelection, Settings } from '@/lib/storage/schemas';
import { ALL_TOKENS_REF, type ActiveUnlock } from '@/services/ScreenTime';

export type PauseStatus =
  | { kind: 'unreadable' | 'fault' | 'accessNeeded' | 'noSelection' | 'off' }
  | { kind: 'on'; selection: AppSelection }
  | { kind: 'unlocked'; endsAt: Date; scope: 'oneToken' | 'severalTokens' | 'allTokens' };

export interface PauseStatusInputs {
  /** Undefined if the store is unreadable, as is `selection`. */
  settings: Settings | undefined;
  selection: AppSelection | null | undefined;
  hasAccess: boolean | null;
  hasFault: boolean;
  activeUnlocks: readonly ActiveUnlock[];
}

export function getPauseStatus({
  settings,
  selection,
  hasAccess,
  hasFault,
  activeUnlocks,
}: PauseStatusInputs): PauseStatus {
  if (settings === undefined || selection === undefined)
    return { kind: hasFault ? 'fault' : 'unreadable' };
  if (hasAccess === false) return { kind: 'accessNeeded' };
  if (selection === null) return { kind: 'noSelection' };
  if (!settings.pausingEnabled) return { kind: 'off' };
  if (hasFault) return { kind: 'fault' };
  if (activeUnlocks.length === 0) return { kind: 'on', selection };

  const endsAt = max(activeUnlocks.map((unlock) => unlock.endsAt));
  const tokenRefs = new Set(activeUnlocks.map((unlock) => unlock.tokenRef));
  if (tokenRefs.size > 1) return { kind: 'unlocked', endsAt, scope: 'severalTokens' };
  return {
    kind: 'unlocked',
    endsAt,
    scope: tokenRefs.has(ALL_TOKENS_REF) ? 'allTokens' : 'oneToken',
  };
}

export function isPausingOn({ kind }: PauseStatus): boolean {
  return kind === 'on' || kind === 'unlocked';
}

export function mayHaveShields(status: PauseStatus): boolean {
  if (status.kind === 'unlocked') return status.scope !== 'allTokens';
  return status.kind === 'on' || status.kind === 'unreadable';
}
