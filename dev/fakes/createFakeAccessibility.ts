import { createObservable } from '@/lib/createObservable';
import type { Accessibility } from '@/services/Accessibility';

export interface FakeAccessibility extends Accessibility {
  announcements: string[];
  setReduceMotion: (isEnabled: boolean) => void;
}

export function createFakeAccessibility(): FakeAccessibility {
  const announcements: string[] = [];
  const isReduceMotionEnabled = createObservable(false);
  return {
    announcements,
    announceMessage: (message) => announcements.push(message),
    focusElement: () => undefined,
    isReduceMotionEnabled: isReduceMotionEnabled.getValue,
    onReduceMotionChange: isReduceMotionEnabled.subscribe,
    setReduceMotion: isReduceMotionEnabled.setValue,
  };
}
