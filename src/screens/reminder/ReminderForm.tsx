import type { ComponentType, ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { Heading } from '@/components/ui/Heading';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useObservable } from '@/hooks/useObservable';
import { useSettings } from '@/hooks/useSettings';
import { REMINDER_BODY } from '@/lib/reminder/createReminderController';
import { formatClockTime, parseClockTime } from '@/lib/time/clockTime';
import type { TimePickerProps } from '@/services/TimePicker';

import { ReminderFaultNotice } from './ReminderFaultNotice';

interface ReminderFormProps {
  TimePicker: ComponentType<TimePickerProps>;
}

export function ReminderForm({ TimePicker }: ReminderFormProps): ReactNode {
  const { reminder } = useRuntime();
  const fault = useObservable(reminder.fault);
  const { settings, updateSettings } = useSettings();

  return (
    <>
      <SwitchRow
        icon="bell"
        accent="violet"
        title="Remind me"
        subtitle={`“${REMINDER_BODY}”`}
        value={settings.windDownEnabled}
        onValueChange={reminder.setEnabled}
      />
      {fault !== null && (
        <ReminderFaultNotice
          fault={fault}
          onRetry={() => reminder.setEnabled(settings.windDownEnabled)}
        />
      )}
      <Card>
        <Heading variant="label" color="mutedText">
          Every day at
        </Heading>
        <TimePicker
          label="Reminder time"
          value={parseClockTime(settings.windDownTime)}
          onChange={(time) => updateSettings({ windDownTime: formatClockTime(time, true) })}
        />
      </Card>
    </>
  );
}
