import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { CloudIllustration } from '@/components/illustrations/CloudIllustration';
import { Icon } from '@/components/ui/Icon';
import { PressableCard } from '@/components/ui/PressableCard';
import { SPACING } from '@/constants/tokens';
import { useIsLargeText } from '@/hooks/useIsLargeText';

import { PracticeLabel } from './PracticeLabel';
import { PracticeTile } from './PracticeTile';
import { WaveTileIllustration } from './WaveTileIllustration';

const STUCK_LABEL = { title: "I'm stuck scrolling", subtitle: 'Three small steps out of the feed' };

export function PracticeButtons(): ReactNode {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  return (
    <>
      <PressableCard
        label={STUCK_LABEL.title}
        accessibilityHint={STUCK_LABEL.subtitle}
        accent="amber"
        onPress={() => navigation.navigate('Stuck')}
        style={styles.stuckButton}
      >
        <View style={styles.fill}>
          <PracticeLabel {...STUCK_LABEL} />
        </View>
        <Icon name="logout" color="amber" size={32} />
      </PressableCard>
      <View style={isLargeText ? styles.tileColumn : styles.tileRow}>
        <View style={!isLargeText && styles.fill}>
          <PracticeTile
            title="Urge Wave"
            subtitle="Ride it out"
            accent="cyan"
            illustration={<WaveTileIllustration />}
            onPress={() => navigation.navigate('UrgeWave')}
          />
        </View>
        <View style={!isLargeText && styles.fill}>
          <PracticeTile
            title="Breathe"
            subtitle="Follow the count"
            accent="violet"
            illustration={<CloudIllustration />}
            onPress={() => navigation.navigate('Breathe')}
          />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  stuckButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: 14,
  },
  fill: { flex: 1 },
  tileRow: { flexDirection: 'row', flexGrow: 1, maxHeight: 240, gap: SPACING.md },
  tileColumn: { gap: SPACING.md },
});
