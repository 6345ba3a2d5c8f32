import type { ReactNode } from 'react';

import { Guidance } from '@/components/practice/Guidance';
import { ShortcutsRow } from '@/components/practice/ShortcutsRow';
import { IllustrationCard } from '@/components/ui/IllustrationCard';

import { SofaIllustration } from './SofaIllustration';

export function NoticeStep(): ReactNode {
  return (
    <>
      <Guidance
        title="Notice where you are"
        message="Look up from the screen for a moment. The room, the light, the way you're sitting. Nothing needs to change."
      />
      <IllustrationCard accent="amber" minHeight={170} maxHeight={380}>
        <SofaIllustration />
      </IllustrationCard>
      <ShortcutsRow accent="amber" />
    </>
  );
}
