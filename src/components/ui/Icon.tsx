import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';
import { useUnistyles } from 'react-native-unistyles';

import { getForegroundColor, type ForegroundColorName } from './getForegroundColor';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  color?: ForegroundColorName;
  size?: number;
}

export function Icon({ name, color = 'blue', size = 24 }: IconProps): ReactNode {
  const { theme } = useUnistyles();
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={size}
      color={getForegroundColor(theme, color)}
    />
  );
}
