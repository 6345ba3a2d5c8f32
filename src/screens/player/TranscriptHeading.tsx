import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '@/components/ui/AppText';
import { Heading } from '@/components/ui/Heading';
import { SPACING } from '@/constants/tokens';
import type { ScriptSection } from '@/data/recordings/RecordingScript';
import { formatDuration } from '@/lib/time/formatDuration';

export function TranscriptHeading({ section }: { section: ScriptSection }): ReactNode {
  const [startSeconds] = section.segments[0];
  return (
    <View style={styles.row}>
      <Heading variant="label" color="violet" style={styles.title}>
        {section.title}
      </Heading>
      <AppText aria-hidden variant="label" color="violet">
        {formatDuration(startSeconds)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.xs, padding: SPACING.xs, paddingTop: SPACING.md },
  title: { flex: 1 },
});
