import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { LinkRow } from '@/components/ui/LinkRow';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { TabHeader } from '@/components/ui/TabHeader';
import { useOpenAppPicker } from '@/hooks/useOpenAppPicker';
import { useStore } from '@/hooks/useStore';
import { formatSelection } from '@/lib/pause/selection';

import { useReminderSummary } from './useReminderSummary';

export function YouScreen(): ReactNode {
  const navigation = useNavigation();
  const openAppPicker = useOpenAppPicker();
  const reminderSummary = useReminderSummary();
  const selection = useStore('appSelection').data;

  return (
    <Screen header={<TabHeader title="You" />}>
      <Section label="Yours">
        <LinkRow
          icon="lightbulb"
          accent="amber"
          title="Instead List"
          subtitle="Small things you'd rather do"
          onPress={() => navigation.navigate('InsteadList')}
        />
        <LinkRow
          icon="poll"
          accent="cyan"
          title="Patterns"
          subtitle="When you tend to reach for it"
          onPress={() => navigation.navigate('Patterns')}
        />
        <LinkRow
          icon="power-sleep"
          accent="violet"
          title="Wind-down reminder"
          subtitle={reminderSummary}
          onPress={() => navigation.navigate('Reminder')}
        />
      </Section>
      <Section label="Ajar">
        <LinkRow
          icon="apps"
          title="Edit apps"
          subtitle={selection ? `${formatSelection(selection)} chosen` : 'Choose which get a pause'}
          onPress={openAppPicker}
        />
        <LinkRow
          icon="lightning-bolt"
          title="Shortcuts"
          subtitle="Quicker ways to a practice"
          onPress={() => navigation.navigate('Shortcuts')}
        />
        <LinkRow
          icon="shield"
          title="Privacy & data"
          subtitle="Everything stays on this phone"
          onPress={() => navigation.navigate('Privacy')}
        />
        <LinkRow
          icon="heart"
          title="About and safety"
          subtitle="What Ajar is, and what it isn't"
          onPress={() => navigation.navigate('About')}
        />
      </Section>
    </Screen>
  );
}
