import { useState, type ReactNode } from 'react';

import { HillsIllustration } from '@/components/illustrations/HillsIllustration';
import { InsteadItemField } from '@/components/InsteadItemField';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Heading } from '@/components/ui/Heading';
import { IllustrationCard } from '@/components/ui/IllustrationCard';
import { InfoRow } from '@/components/ui/InfoRow';
import { useServices } from '@/contexts/ServicesContext';
import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';
import { useStore } from '@/hooks/useStore';

/** Done appears where "Put it down" was, so the second tap of a double tap would reach it. */
const DOUBLE_TAP_MILLISECONDS = 400;

export function PutDownResult({ onDone }: { onDone: () => void }): ReactNode {
  const { clock } = useServices();
  const [shownAtMilliseconds] = useState(clock.getMonotonicMilliseconds);
  const items = useStore('insteadItems').data;
  const isKeyboardVisible = useIsKeyboardVisible();
  const [randomFraction] = useState(Math.random);
  const item = items?.[Math.floor(randomFraction * items.length)];

  function handleDone(): void {
    if (clock.getMonotonicMilliseconds() - shownAtMilliseconds >= DOUBLE_TAP_MILLISECONDS) onDone();
  }

  return (
    <>
      {!isKeyboardVisible && (
        <IllustrationCard accent="blue" minHeight={178}>
          <HillsIllustration />
        </IllustrationCard>
      )}
      <Heading autoFocus>It will be there later.</Heading>
      {item && (
        <InfoRow
          icon="lightbulb"
          accent="amber"
          overline="From your Instead List"
          title={item.text}
        />
      )}
      {items?.length === 0 && (
        <>
          <AppText color="mutedText">
            Is there something small you'd rather do? Add it to your Instead List, if you like.
          </AppText>
          <InsteadItemField isInSheet />
        </>
      )}
      <Button label="Done" onPress={handleDone} />
    </>
  );
}
