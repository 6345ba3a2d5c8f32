import { createContext, type ComponentType } from 'react';

import type { TimePickerProps } from '@/services/TimePicker';

import { useRequiredContext } from './useRequiredContext';

export const TimePickerContext = createContext<ComponentType<TimePickerProps> | null>(null);

export function useTimePicker(): ComponentType<TimePickerProps> {
  return useRequiredContext(TimePickerContext, 'TimePickerContext');
}
