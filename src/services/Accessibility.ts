import type { HostInstance } from 'react-native';

import type { Unsubscribe } from './Unsubscribe';

export interface Accessibility {
  /** Speaks `message` if VoiceOver is on, after the speech in progress. */
  announceMessage: (message: string) => void;
  /** Moves the VoiceOver cursor. */
  focusElement: (element: HostInstance) => void;
  isReduceMotionEnabled: () => boolean;
  onReduceMotionChange: (listener: () => void) => Unsubscribe;
}
