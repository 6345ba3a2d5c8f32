import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useServices } from '@/contexts/ServicesContext';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { useObservable } from '@/hooks/useObservable';
import { useOpenAppPicker } from '@/hooks/useOpenAppPicker';
import { useSettings } from '@/hooks/useSettings';

/** Conditions that change how the shield behaves while pausing is on. */
export function PauseNotices(): ReactNode {
  const { linking, screenTime } = useServices();
  const hasUnknownToken = useObservable(useRuntime().pause.hasUnknownToken);
  const { permission, requestPermission } = useNotificationPermission();
  const { settings } = useSettings();
  const openAppPicker = useOpenAppPicker();
  const needsSecondPress =
    !screenTime.canOpenAppFromShield && permission !== null && permission !== 'granted';

  return (
    <>
      {hasUnknownToken && (
        <Notice
          title="Choose your apps again"
          message="Your iPhone no longer recognises one of them. This can happen after an update."
          actions={[{ label: 'Choose apps', onPress: openAppPicker }]}
        />
      )}
      {needsSecondPress && (
        <Notice
          accent="violet"
          title="Notifications are off"
          message={`At a pause, tap “Open for…” and then open Ajar to choose a time. Or tap a second time to open the app for ${settings.defaultOpenMinutes} min.`}
          actions={[
            // Settings has no notification switch for an app that has never asked.
            permission === 'denied'
              ? { label: 'Open Settings', onPress: linking.openSettings }
              : { label: 'Allow notifications', onPress: () => void requestPermission() },
          ]}
        />
      )}
    </>
  );
}
