import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import { useServices } from '@/contexts/ServicesContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { ReminderFault } from '@/lib/reminder/createReminderController';
import { REMINDER_FAULT_TEXTS } from '@/lib/reminder/reminderFaultTexts';

interface ReminderFaultNoticeProps {
  fault: ReminderFault;
  onRetry: () => void;
}

export function ReminderFaultNotice({ fault, onRetry }: ReminderFaultNoticeProps): ReactNode {
  const { linking } = useServices();
  const { title, message, actionLabel } = REMINDER_FAULT_TEXTS[fault];
  useAnnouncement(`${title}. ${message}`);

  const onPress = fault === 'permissionDenied' ? linking.openSettings : onRetry;
  return <Notice title={title} message={message} actions={[{ label: actionLabel, onPress }]} />;
}
