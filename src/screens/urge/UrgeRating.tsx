import type { ReactNode } from 'react';
import { View } from 'react-native';
import { clamp } from 'react-native-reanimated';
import { StyleSheet } from 'react-native-unistyles';

import { AppSlider } from '@/components/ui/AppSlider';
import { AppText } from '@/components/ui/AppText';
import { Heading } from '@/components/ui/Heading';
import { IllustrationCard } from '@/components/ui/IllustrationCard';
import { SPACING } from '@/constants/tokens';
import { MAX_URGE_RATING } from '@/lib/practice/urgeWave';

import { StillWave } from './scene/StillWave';

const PEAK_PROGRESS = 0.5;

interface UrgeRatingProps {
  question: string;
  rating: number;
  onChange: (rating: number) => void;
}

/** The rating slider, below a wave whose height follows `rating`. */
export function UrgeRating({ question, rating, onChange }: UrgeRatingProps): ReactNode {
  return (
    <>
      <IllustrationCard accent="cyan" minHeight={190} maxHeight={440}>
        <StillWave progress={(rating / MAX_URGE_RATING) * PEAK_PROGRESS} />
      </IllustrationCard>
      <Heading autoFocus>{question}</Heading>
      <View style={styles.row}>
        <AppText aria-hidden variant="wordmark" isCentered style={styles.rating}>
          {rating}
        </AppText>
        <View style={styles.slider}>
          <AppSlider
            label="Strength of the urge"
            valueText={`${rating} out of ${MAX_URGE_RATING}`}
            accent="cyan"
            maximumValue={MAX_URGE_RATING}
            step={1}
            value={rating}
            onValueChange={onChange}
            onAdjust={(direction) => onChange(clamp(rating + direction, 0, MAX_URGE_RATING))}
          />
          <View style={styles.scale}>
            <AppText variant="secondary" color="mutedText" style={styles.minimumLabel}>
              0 Not there
            </AppText>
            <AppText variant="secondary" color="mutedText" style={styles.maximumLabel}>
              {MAX_URGE_RATING} Very strong
            </AppText>
          </View>
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  // Two digits wide, so that the slider keeps its length at 10.
  rating: { minWidth: 68 },
  slider: { flex: 1 },
  scale: { flexDirection: 'row', justifyContent: 'space-between', gap: SPACING.md },
  minimumLabel: { flexShrink: 1 },
  maximumLabel: { flexShrink: 1, textAlign: 'right' },
});
