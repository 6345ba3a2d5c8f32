import { createContext } from 'react';

import { useRequiredContext } from '@/contexts/useRequiredContext';

import type { SimulatedPhone } from '../phone/createSimulatedPhone';

export const PhoneContext = createContext<SimulatedPhone | null>(null);

export function usePhone(): SimulatedPhone {
  return useRequiredContext(PhoneContext, 'PhoneContext');
}
