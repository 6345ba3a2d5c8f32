import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import { Icon } from '@/components/ui/Icon';
import { buildShadowStyle } from '@/components/ui/surfaceStyles';
import { RADII, SHADOW_OFFSETS } from '@/constants/tokens';
import type { PlayerState } from '@/lib/player/createPlayerController';

import { usePrimaryAction } from './usePrimaryAction';

export function PlayButton({ recording, phase }: PlayerState): ReactNode {
  const { theme } = useUnistyles();
  const { icon, label, onPress } = usePrimaryAction({ recording, phase });
  const isLoading = phase === 'loading';
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      onPress={onPress}
      style={({ pressed }) => styles.button(pressed)}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden size="large" color={theme.colors.textOnFill} />
      ) : (
        <Icon name={icon} color="textOnFill" size={48} />
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create((theme) => ({
  button: (isPressed: boolean) => ({
    width: 92,
    height: 92,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
    backgroundColor: theme.accents.blue.foregroundColor,
    ...buildShadowStyle(theme.colors.buttonShadow, SHADOW_OFFSETS.card, isPressed),
  }),
}));
