import type { ReactNode } from 'react';

import { FeatureList } from '@/components/ui/FeatureList';

const STORED_DATA = [
  { icon: 'pencil', title: 'Your words', subtitle: 'Journal entries and your Instead List' },
  {
    icon: 'pause',
    title: 'Pauses and Urge Waves',
    subtitle: 'When they happened, what you chose and any answers you gave',
  },
  {
    icon: 'apps',
    title: 'Settings and chosen apps',
    subtitle: "Apps are kept as private codes, so Ajar can't tell which they are",
  },
] as const;

export function StoredDataList(): ReactNode {
  return <FeatureList accent="violet" items={STORED_DATA} />;
}
