import { AccessibilityInfo } from 'react-native';

import type { Accessibility } from '@/services/Accessibility';

/** Effects can run before the native view is mounted, and a sheet or card must slide in first. */
const FOCUS_DELAY_MILLISECONDS = 400;

export function createDeviceAccessibility(): Accessibility {
  const listeners = new Set<() => void>();
  let isReduceMotionEnabled = false;

  function setReduceMotion(isEnabled: boolean): void {
    isReduceMotionEnabled = isEnabled;
    for (const listener of listeners) listener();
  }

  void AccessibilityInfo.isReduceMotionEnabled().then(setReduceMotion);
  AccessibilityInfo.addEventListener('reduceMotionChanged', setReduceMotion);

  return {
    announceMessage: (message) =>
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true }),
    focusElement: (element) => {
      setTimeout(
        () => AccessibilityInfo.sendAccessibilityEvent(element, 'focus'),
        FOCUS_DELAY_MILLISECONDS,
      );
    },
    isReduceMotionEnabled: () => isReduceMotionEnabled,
    onReduceMotionChange: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
