import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { IconName } from '@/components/ui/Icon';
import { IllustrationCard } from '@/components/ui/IllustrationCard';
import { LinkRow } from '@/components/ui/LinkRow';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { TabHeader } from '@/components/ui/TabHeader';
import { GROUNDING_PRACTICES, type GroundingPracticeId } from '@/data/groundingPractices';

import { MeadowIllustration } from './MeadowIllustration';
import { RecordingList } from './RecordingList';

const PRACTICE_ICONS: Record<GroundingPracticeId, IconName> = {
  senses: 'hand-back-right',
  feet: 'shoe-print',
  blues: 'palette',
};

export function GroundScreen(): ReactNode {
  const navigation = useNavigation();
  return (
    <Screen header={<TabHeader title="Ground" />}>
      <IllustrationCard accent="violet" minHeight={88} maxHeight={112}>
        <MeadowIllustration />
      </IllustrationCard>
      <Section label="When your mind is busy">
        {Object.values(GROUNDING_PRACTICES).map(({ id, title, summary }) => (
          <LinkRow
            key={id}
            accent="cyan"
            icon={PRACTICE_ICONS[id]}
            title={title}
            subtitle={summary}
            onPress={() => navigation.navigate('Grounding', { practiceId: id })}
          />
        ))}
      </Section>
      <RecordingList />
    </Screen>
  );
}
