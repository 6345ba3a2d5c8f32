import './Preview.css';

import type { ReactNode } from 'react';

import { useObservable } from '@/hooks/useObservable';
import type { Observable } from '@/lib/createObservable';

import type { ScreenLayout } from '../browser/trackScreenLayout';
import type { SimulatedPhone } from '../phone/createSimulatedPhone';
import { Panel } from './panel/Panel';
import { PhoneContext } from './PhoneContext';
import { PhoneScreen } from './PhoneScreen';

interface PreviewProps {
  phone: SimulatedPhone;
  screenLayout: Observable<ScreenLayout>;
}

export function Preview({ phone, screenLayout }: PreviewProps): ReactNode {
  const layout = useObservable(screenLayout);
  return (
    <PhoneContext value={phone}>
      <div className="preview" data-framed={layout.isFramed} data-model={layout.modelName}>
        <PhoneScreen layout={layout} />
        <Panel isFramed={layout.isFramed} />
      </div>
    </PhoneContext>
  );
}
