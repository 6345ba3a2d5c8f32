import { useEffect, useEffectEvent, useState } from 'react';

import { useRuntime } from '@/contexts/RuntimeContext';
import type { DenialReason } from '@/services/ScreenTime';

import { useAnnouncement } from './useAnnouncement';
import { useExclusiveAction } from './useExclusiveAction';

const DENIAL_MESSAGES: Record<DenialReason, string> = {
  refused:
    "Without it, your iPhone can't show a pause before another app. Everything else in Ajar still works.",
  noPasscode: 'Your iPhone only allows this when it has a passcode. You can set one in Settings.',
  offline:
    'Your iPhone needs a connection for a moment to allow this. Ajar itself never goes online.',
  restricted: 'Screen Time is restricted on this iPhone, perhaps by a parent, school or employer.',
  unknown:
    "Your iPhone couldn't finish the request. Check that it's signed in to iCloud, then try again.",
};

interface ScreenTimeRequest {
  requestAccess: () => void;
  /** Why the last request was not approved. */
  denialMessage: string | null;
}

export function useScreenTimeRequest(onApproved: () => void): ScreenTimeRequest {
  const { pause } = useRuntime();
  const [denialMessage, setDenialMessage] = useState<string | null>(null);
  useAnnouncement(denialMessage);

  const requestAccess = useExclusiveAction(async () => {
    const result = await pause.requestAccess();
    setDenialMessage(result.status === 'denied' ? DENIAL_MESSAGES[result.reason] : null);
    if (result.status === 'approved') onApproved();
  });

  // Access granted in Settings after a denial. The request then resolves without a prompt.
  const handleAccessChange = useEffectEvent((hasAccess: boolean | null) => {
    if (hasAccess && denialMessage !== null) requestAccess();
  });
  useEffect(() => pause.hasAccess.subscribe((hasAccess) => handleAccessChange(hasAccess)), [pause]);

  return { requestAccess, denialMessage };
}
