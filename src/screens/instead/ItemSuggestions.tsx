import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Chip } from '@/components/ui/Chip';
import { Section } from '@/components/ui/Section';
import { SPACING } from '@/constants/tokens';
import { useAddInsteadItem } from '@/hooks/useAddInsteadItem';
import type { InsteadItem } from '@/lib/storage/schemas';

const SUGGESTIONS = [
  'Make a cup of tea',
  'Read two pages',
  'Step outside for a minute',
  'Stretch',
  'Water the plants',
  'Look out of the window',
];

/** Suggestions are shown until the list has this many items. */
const ITEM_COUNT_THRESHOLD = 3;

interface ItemSuggestionsProps {
  items: InsteadItem[];
  onItemAdded: (text: string) => void;
}

export function ItemSuggestions({ items, onItemAdded }: ItemSuggestionsProps): ReactNode {
  const addInsteadItem = useAddInsteadItem();
  const itemTexts = items.map((item) => item.text.toLowerCase());
  const unusedSuggestions = SUGGESTIONS.filter((text) => !itemTexts.includes(text.toLowerCase()));

  function addSuggestion(text: string): void {
    addInsteadItem(text);
    onItemAdded(text);
  }

  if (items.length >= ITEM_COUNT_THRESHOLD) return null;
  return (
    <View style={styles.section}>
      <Section label="A few ideas">
        <View style={styles.chips}>
          {unusedSuggestions.map((text) => (
            <Chip key={text} label={text} accent="amber" onPress={() => addSuggestion(text)} />
          ))}
        </View>
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { paddingTop: SPACING.md },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
});
