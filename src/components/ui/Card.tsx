import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { SPACING, type AccentName } from '@/constants/tokens';

import { buildSurfaceStyle } from './surfaceStyles';

interface CardProps extends ViewProps {
  /** Without an accent the card is neutral. */
  accent?: AccentName;
}

export function Card({ accent, style, ...viewProps }: CardProps): ReactNode {
  return <View style={[styles.card(accent), style]} {...viewProps} />;
}

const styles = StyleSheet.create((theme) => ({
  card: (accent?: AccentName) => ({
    ...buildSurfaceStyle(theme, accent),
    padding: SPACING.md,
    gap: SPACING.xs,
  }),
}));
