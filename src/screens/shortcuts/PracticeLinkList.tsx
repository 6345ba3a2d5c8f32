import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { SPACING } from '@/constants/tokens';
import { buildPracticeUrl } from '@/lib/links/practiceLinks';

const PRACTICES = [
  { id: 'stuck', name: 'Stuck scrolling', accent: 'amber' },
  { id: 'urge', name: 'Urge Wave', accent: 'cyan' },
  { id: 'breathe', name: 'Breathe', accent: 'violet' },
] as const;

export function PracticeLinkList(): ReactNode {
  // React Compiler skips a component whose only JSX is inside a callback.
  return (
    <>
      {PRACTICES.map(({ id, name, accent }) => (
        <Card key={id} accent={accent} style={styles.card}>
          <AppText variant="rowTitle">{name}</AppText>
          <AppText selectable variant="rowTitle" color={accent} style={styles.link}>
            {buildPracticeUrl(id)}
          </AppText>
        </Card>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    rowGap: 0,
    paddingVertical: 0,
  },
  // Enlarges the target of the long press that copies the link.
  link: { paddingVertical: SPACING.sm },
});
