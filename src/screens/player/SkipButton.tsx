import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { PressableCard } from '@/components/ui/PressableCard';
import { RADII, SPACING } from '@/constants/tokens';
import { useRuntime } from '@/contexts/RuntimeContext';

/** The expo-audio patch sets the same interval for the lock screen. */
const SKIP_SECONDS = 15;

const DIRECTIONS = {
  back: { icon: 'rewind', label: 'Back', offsetSeconds: -SKIP_SECONDS },
  forward: { icon: 'fast-forward', label: 'Forward', offsetSeconds: SKIP_SECONDS },
} as const;

export function SkipButton({ direction }: { direction: keyof typeof DIRECTIONS }): ReactNode {
  const { player } = useRuntime();
  const { icon, label, offsetSeconds } = DIRECTIONS[direction];
  return (
    <PressableCard
      label={`${label} ${SKIP_SECONDS} seconds`}
      accent="violet"
      onPress={() => player.seekTo(player.positionSeconds.getValue() + offsetSeconds)}
      style={styles.button}
    >
      <Icon name={icon} color="violet" />
      <AppText variant="emphasis" color="violet">
        {SKIP_SECONDS} s
      </AppText>
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: 76,
    minHeight: 64,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xxs,
    borderRadius: RADII.control,
  },
});
