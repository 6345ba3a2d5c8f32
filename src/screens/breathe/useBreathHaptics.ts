import { useServices } from '@/contexts/ServicesContext';
import { useSettings } from '@/hooks/useSettings';
import type { BreathPhase } from '@/lib/practice/breathState';
import type { HapticEffect } from '@/services/Haptics';

type BreathEvent = BreathPhase | 'end';

/** Each cue has its own effect, so that a session can be followed without looking. */
const HAPTIC_EFFECTS: Record<BreathEvent, HapticEffect> = {
  inhale: 'heavy',
  holdIn: 'light',
  exhale: 'soft',
  holdOut: 'light',
  rest: 'selection',
  end: 'success',
};

/** Returns a function that plays the effect for `event` if `breathHaptics` is on. */
export function useBreathHaptics(): (event: BreathEvent) => void {
  const { haptics } = useServices();
  const { breathHaptics } = useSettings().settings;
  return (event) => {
    if (breathHaptics) haptics.playEffect(HAPTIC_EFFECTS[event]);
  };
}
