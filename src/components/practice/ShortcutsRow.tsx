import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { LinkRow } from '@/components/ui/LinkRow';
import type { AccentName } from '@/constants/tokens';

export function ShortcutsRow({ accent }: { accent: AccentName }): ReactNode {
  const navigation = useNavigation();
  return (
    <LinkRow
      icon="gesture-double-tap"
      accent={accent}
      title="Get here from any app"
      subtitle="Back Tap or the Action button"
      onPress={() => navigation.navigate('Shortcuts')}
    />
  );
}
