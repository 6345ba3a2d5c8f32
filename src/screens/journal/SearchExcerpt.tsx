import type { ReactNode } from 'react';
import { Text } from 'react-native';
import { useUnistyles } from 'react-native-unistyles';

import { AppText } from '@/components/ui/AppText';
import { FONT_FAMILIES } from '@/constants/tokens';
import { findMatchExcerpt } from '@/lib/journal/entrySearch';

/** The part of `body` that matches `query`. Renders nothing for a blank `query`. */
export function SearchExcerpt({ body, query }: { body: string; query: string }): ReactNode {
  const { foregroundColor, backgroundColor } = useUnistyles().theme.accents.amber;
  const excerpt = findMatchExcerpt(body, query);
  if (!excerpt) return null;
  return (
    <AppText variant="secondary" numberOfLines={2}>
      {excerpt.prefix}
      <Text style={{ fontFamily: FONT_FAMILIES.bold, color: foregroundColor, backgroundColor }}>
        {excerpt.matchedWord}
      </Text>
      {excerpt.suffix}
    </AppText>
  );
}
