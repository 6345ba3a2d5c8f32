import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Card } from '@/components/ui/Card';
import { Heading } from '@/components/ui/Heading';
import { SPACING } from '@/constants/tokens';
import { countTokens, formatSelection } from '@/lib/pause/selection';
import type { PickerResult } from '@/services/ScreenTime';

import { AppGridIllustration } from './AppGridIllustration';

export function SelectionCard({ selection }: { selection: PickerResult | null }): ReactNode {
  return (
    <Card accent="violet" style={styles.card}>
      <View style={styles.illustration}>
        <AppGridIllustration filledCount={selection ? countTokens(selection) : 0} />
      </View>
      <Heading isCentered>
        {selection ? `${formatSelection(selection)} chosen` : 'Nothing chosen yet'}
      </Heading>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, maxHeight: 320, gap: SPACING.sm },
  illustration: { flexGrow: 1, minHeight: 52 },
});
