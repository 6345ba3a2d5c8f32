import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Guidance } from '@/components/practice/Guidance';
import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { RadioRow } from '@/components/ui/RadioRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { SPACING } from '@/constants/tokens';
import {
  BREATH_DURATIONS_SECONDS,
  BREATH_PATTERNS,
  type BreathPattern,
} from '@/data/breathPatterns';
import { useSettings } from '@/hooks/useSettings';
import { hasHolds, type BreathSession } from '@/lib/practice/breathState';

interface BreatheSetupProps {
  session: BreathSession;
  onChange: (session: BreathSession) => void;
  onStart: () => void;
}

function describePattern(pattern: BreathPattern): string {
  const { inSec, holdInSec, outSec, holdOutSec } = pattern;
  return hasHolds(pattern)
    ? `In ${inSec}, hold ${holdInSec}, out ${outSec}, hold ${holdOutSec}`
    : `In ${inSec}, out ${outSec}`;
}

export function BreatheSetup({ session, onChange, onStart }: BreatheSetupProps): ReactNode {
  const { settings, updateSettings } = useSettings();
  return (
    <Screen
      header={<ScreenHeader leading="close" title="Breathe" />}
      footer={<Button label="Start" onPress={onStart} />}
    >
      <Guidance
        title="Pick a rhythm"
        message="Holds are optional. If you feel dizzy, go back to your usual breath."
      />
      <View role="radiogroup" aria-label="Rhythm" style={styles.patterns}>
        {BREATH_PATTERNS.map((pattern) => (
          <RadioRow
            key={pattern.id}
            accent="violet"
            title={pattern.name}
            subtitle={describePattern(pattern)}
            isSelected={pattern.id === session.pattern.id}
            onPress={() => onChange({ ...session, pattern })}
          />
        ))}
      </View>
      <Section label="Length">
        <ChipGroup
          label="Length"
          accent="violet"
          options={BREATH_DURATIONS_SECONDS}
          value={session.durationSeconds}
          onChange={(durationSeconds) => onChange({ ...session, durationSeconds })}
          formatOption={(seconds) => `${seconds / 60} min`}
        />
      </Section>
      <SwitchRow
        icon="vibrate"
        accent="violet"
        title="Gentle taps"
        subtitle="Feel each change of phase"
        value={settings.breathHaptics}
        onValueChange={(breathHaptics) => updateSettings({ breathHaptics })}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  patterns: { gap: SPACING.sm },
});
