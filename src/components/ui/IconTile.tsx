import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { BORDER_WIDTHS, RADII, type AccentName } from '@/constants/tokens';

import { Icon, type IconName } from './Icon';

export function IconTile({ icon, accent }: { icon: IconName; accent: AccentName }): ReactNode {
  return (
    <View style={styles.tile(accent)}>
      <Icon name={icon} color={accent} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  tile: (accent: AccentName) => ({
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: BORDER_WIDTHS.chip,
    borderRadius: RADII.control,
    borderColor: theme.accents[accent].borderColor,
    backgroundColor: theme.accents[accent].backgroundColor,
  }),
}));
