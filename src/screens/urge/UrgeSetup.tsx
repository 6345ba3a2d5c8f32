import { useState, type ReactNode } from 'react';

import { StoreErrorNotice } from '@/components/StoreErrorNotice';
import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Section } from '@/components/ui/Section';
import { URGE_DURATIONS_SECONDS } from '@/constants/limits';
import { useSettings } from '@/hooks/useSettings';
import { useStore } from '@/hooks/useStore';
import type { Settings } from '@/lib/storage/schemas';

import { UrgeRating } from './UrgeRating';

const DEFAULT_RATING = 5;

interface UrgeSetupProps {
  onStart: (rating: number, durationSeconds: number) => void;
}

export function UrgeSetup({ onStart }: UrgeSetupProps): ReactNode {
  const { settings, updateSettings } = useSettings();
  // Loads the store, which StoreErrorNotice does not.
  const isStoreUnreadable = useStore('urgeSessions').status === 'error';
  const [rating, setRating] = useState(DEFAULT_RATING);
  // Local state, so that the choice also works while the settings are unreadable.
  const [durationSeconds, setDurationSeconds] = useState(settings.urgeDefaultSeconds);

  function changeDuration(seconds: Settings['urgeDefaultSeconds']): void {
    setDurationSeconds(seconds);
    updateSettings({ urgeDefaultSeconds: seconds });
  }

  return (
    <Screen
      header={<ScreenHeader leading="close" title="Urge Wave" />}
      footer={<Button label="Start" onPress={() => onStart(rating, durationSeconds)} />}
    >
      <UrgeRating
        question="How strong is the urge right now?"
        rating={rating}
        onChange={setRating}
      />
      <Section label="Length">
        <ChipGroup
          label="Length"
          accent="cyan"
          options={URGE_DURATIONS_SECONDS}
          value={durationSeconds}
          onChange={changeDuration}
          formatOption={(seconds) => `${seconds} s`}
        />
      </Section>
      {isStoreUnreadable && <StoreErrorNotice storeName="urgeSessions" />}
    </Screen>
  );
}
