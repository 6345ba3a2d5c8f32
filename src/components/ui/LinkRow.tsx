import type { ReactNode } from 'react';

import { Icon } from './Icon';
import { PressableCard } from './PressableCard';
import { RowContent, type RowContentProps } from './RowContent';

export function LinkRow({
  onPress,
  ...content
}: RowContentProps & { onPress: () => void }): ReactNode {
  return (
    <PressableCard
      label={content.title}
      accessibilityHint={content.subtitle}
      onPress={() => onPress()}
    >
      <RowContent trailing={<Icon name="chevron-right" color="mutedText" />} {...content} />
    </PressableCard>
  );
}
