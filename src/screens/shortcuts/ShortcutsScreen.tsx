import type { ReactNode } from 'react';

import { Guidance } from '@/components/practice/Guidance';
import { AppText } from '@/components/ui/AppText';
import { IllustrationCard } from '@/components/ui/IllustrationCard';
import { InfoRow } from '@/components/ui/InfoRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Section } from '@/components/ui/Section';

import { BackTapIllustration } from './BackTapIllustration';
import { PracticeLinkList } from './PracticeLinkList';

export function ShortcutsScreen(): ReactNode {
  return (
    <Screen header={<ScreenHeader title="Shortcuts" />}>
      <IllustrationCard accent="blue" minHeight={150}>
        <BackTapIllustration />
      </IllustrationCard>
      <Guidance
        title="A way out of any feed"
        message="Tap the back of your iPhone, or hold its Action button, and a practice opens."
      />
      <Section label="1. Copy a link">
        <AppText>Touch and hold a link, then tap Copy.</AppText>
        <PracticeLinkList />
      </Section>
      <Section label="2. Make a shortcut">
        <InfoRow
          icon="layers-plus"
          title="In the Shortcuts app"
          subtitle="Tap +, add the Open URLs action and paste the link. Give the shortcut a name."
        />
      </Section>
      <Section label="3. Choose how to open it">
        <InfoRow
          icon="gesture-double-tap"
          title="Back Tap"
          subtitle="In Settings, open Accessibility, Touch, then Back Tap. Choose Double Tap or Triple Tap, then your shortcut."
        />
        <InfoRow
          icon="gesture-tap-button"
          title="Action button"
          subtitle="If your iPhone has one, open Action Button in Settings. Swipe to Shortcut and choose yours."
        />
      </Section>
      <Section label="Or skip the setup">
        <InfoRow
          icon="gesture-tap-hold"
          title="From the Home Screen"
          subtitle="Touch and hold Ajar's icon, then choose a practice."
        />
      </Section>
    </Screen>
  );
}
