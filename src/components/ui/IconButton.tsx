import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { MIN_TARGET_SIZE, OPACITIES } from '@/constants/tokens';

import type { ForegroundColorName } from './getForegroundColor';
import { Icon, type IconName } from './Icon';

export interface IconButtonProps {
  icon: IconName;
  /** The accessibility label. */
  label: string;
  onPress: () => void;
  color?: ForegroundColorName;
}

export function IconButton({ icon, label, onPress, color }: IconButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      style={({ pressed }) => styles.button(pressed)}
    >
      <Icon name={icon} color={color} size={26} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: (isPressed: boolean) => ({
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    opacity: isPressed ? OPACITIES.pressed : 1,
  }),
});
