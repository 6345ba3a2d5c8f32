import type { ReactNode } from 'react';

import { NightIllustration } from '@/components/illustrations/NightIllustration';
import { StoreErrorNotice } from '@/components/StoreErrorNotice';
import { IllustrationCard } from '@/components/ui/IllustrationCard';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useTimePicker } from '@/contexts/TimePickerContext';
import { useStore } from '@/hooks/useStore';

import { ReminderForm } from './ReminderForm';

export function ReminderScreen(): ReactNode {
  const { status } = useStore('settings');
  const TimePicker = useTimePicker();
  return (
    <Screen header={<ScreenHeader title="Wind-down reminder" />}>
      <IllustrationCard accent="violet" minHeight={176}>
        <NightIllustration />
      </IllustrationCard>
      <StoreErrorNotice storeName="settings" />
      {status === 'ready' && <ReminderForm TimePicker={TimePicker} />}
    </Screen>
  );
}
