import { AccessibilityInfo } from 'react-native';

import type { Accessibility } from '@/services/Accessibility';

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
    focusElement: (element) => AccessibilityInfo.sendAccessibilityEvent(element, 'focus'),
    isReduceMotionEnabled: () => isReduceMotionEnabled,
    onReduceMotionChange: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
