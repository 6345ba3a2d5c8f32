import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { BORDER_WIDTHS, OPACITIES, SPACING } from '@/constants/tokens';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { PlayerState } from '@/lib/player/createPlayerController';

import { usePlayerPosition } from './usePlayerPosition';
import { usePrimaryAction } from './usePrimaryAction';

export function MiniPlayerBar({ recording, phase }: PlayerState): ReactNode {
  const navigation = useNavigation();
  const { player } = useRuntime();
  const isLargeText = useIsLargeText();
  const primaryAction = usePrimaryAction({ recording, phase });
  const remainingMinutes = usePlayerPosition((seconds) =>
    Math.ceil((recording.durationSec - seconds) / 60),
  );
  const statusText = phase === 'error' ? "Couldn't play" : `${remainingMinutes} min left`;

  return (
    <View style={styles.bar}>
      <Pressable
        role="button"
        aria-label={`${recording.title}, ${statusText}`}
        accessibilityHint="Opens the player"
        onPress={() => navigation.navigate('Player', { recordingId: recording.id })}
        style={({ pressed }) => styles.link(pressed)}
      >
        {!isLargeText && <Icon name="chevron-up" color="violet" />}
        <View style={styles.text}>
          <AppText variant="emphasis" numberOfLines={1}>
            {recording.title}
          </AppText>
          <AppText variant="secondary" color="mutedText">
            {statusText}
          </AppText>
        </View>
      </Pressable>
      <IconButton {...primaryAction} color="violet" />
      <IconButton icon="close" label="Stop audio" color="violet" onPress={player.stop} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: SPACING.sm,
    borderTopWidth: BORDER_WIDTHS.row,
    borderTopColor: theme.accents.violet.borderColor,
    backgroundColor: theme.accents.violet.backgroundColor,
  },
  link: (isPressed: boolean) => ({
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xs,
    paddingLeft: SPACING.screen,
    opacity: isPressed ? OPACITIES.pressed : 1,
  }),
  text: { flex: 1 },
}));
