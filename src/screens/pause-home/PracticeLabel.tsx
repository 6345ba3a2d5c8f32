import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';

export interface PracticeLabelProps {
  title: string;
  subtitle: string;
}

export function PracticeLabel({ title, subtitle }: PracticeLabelProps): ReactNode {
  return (
    <>
      <AppText variant="cardTitle">{title}</AppText>
      <AppText variant="secondary" color="mutedText">
        {subtitle}
      </AppText>
    </>
  );
}
