import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { BORDER_WIDTHS, RADII } from '@/constants/tokens';

/** Clips edge-to-edge content to the inside of a card's border, leaving its shadow unclipped. */
export function CardClip({ style, ...viewProps }: ViewProps): ReactNode {
  return <View style={[styles.clip, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  clip: { flexGrow: 1, overflow: 'hidden', borderRadius: RADII.card - BORDER_WIDTHS.card },
});
