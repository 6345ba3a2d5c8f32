import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Heading } from '@/components/ui/Heading';
import { SPACING } from '@/constants/tokens';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { SearchIllustration } from './SearchIllustration';

const TITLE = 'No entries match';

/** Smaller than an `EmptyState`, because the keyboard is usually open below it. */
export function NoSearchResults(): ReactNode {
  useAnnouncement(TITLE);
  return (
    <Card accent="amber" style={styles.card}>
      <View style={styles.illustration}>
        <SearchIllustration />
      </View>
      <View style={styles.text}>
        <Heading variant="rowTitle">{TITLE}</Heading>
        <AppText variant="secondary" color="mutedText">
          Try fewer words, or just part of one.
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  illustration: { width: 84, height: 80 },
  text: { flex: 1, gap: SPACING.xxs },
});
