import './Shield.css';

import { Asset } from 'expo-asset';
import type { ReactNode } from 'react';

import { useObservable } from '@/hooks/useObservable';

import shieldIcon from '../../../assets/images/splash-light.png';
import { buildShieldContent } from '../../fakes/screenTime/fakeShieldContent';
import type { ShieldButton } from '../../fakes/screenTime/fakeShieldPress';
import { usePhone } from '../PhoneContext';
import { useSimulatedTime } from '../useSimulatedTime';

export function Shield({ tokenRef }: { tokenRef: string }): ReactNode {
  const { controls, fakes } = usePhone();
  const screenTimeState = useObservable(fakes.screenTime.state);
  const content = buildShieldContent(screenTimeState, tokenRef, useSimulatedTime());

  function pressButton(button: ShieldButton): void {
    const response = fakes.screenTime.pressShieldButton(tokenRef, button);
    if (response === 'openApp') controls.openApp('Ajar');
    if (response === 'close') controls.openApp('Home');
  }

  return (
    <section className="system-screen shield" aria-label="Shield">
      <div>
        <img alt="" src={Asset.fromModule(shieldIcon).uri} />
        <h1>{content.title}</h1>
        <p>{content.subtitle}</p>
      </div>
      <button onClick={() => pressButton('primary')}>{content.primaryLabel}</button>
      <button onClick={() => pressButton('secondary')}>{content.secondaryLabel}</button>
    </section>
  );
}
