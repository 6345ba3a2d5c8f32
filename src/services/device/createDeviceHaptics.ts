import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

import type { HapticEffect, Haptics } from '@/services/Haptics';

const EFFECT_PLAYERS: Record<HapticEffect, () => Promise<void>> = {
  selection: selectionAsync,
  light: () => impactAsync(ImpactFeedbackStyle.Light),
  soft: () => impactAsync(ImpactFeedbackStyle.Soft),
  heavy: () => impactAsync(ImpactFeedbackStyle.Heavy),
  success: () => notificationAsync(NotificationFeedbackType.Success),
};

export function createDeviceHaptics(): Haptics {
  return { playEffect: (effect) => void EFFECT_PLAYERS[effect]() };
}
