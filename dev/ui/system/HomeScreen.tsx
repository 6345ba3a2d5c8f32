import './HomeScreen.css';

import { Asset } from 'expo-asset';
import type { ReactNode } from 'react';

import { useObservable } from '@/hooks/useObservable';

import ajarIcon from '../../../assets/images/icon-light.png';
import { findShieldedTokenRef } from '../../phone/findShieldedTokenRef';
import { INSTALLED_APPS } from '../../phone/installedApps';
import { usePhone } from '../PhoneContext';
import { AppIcon } from './AppIcon';

const ICON_SIZE = 62;

export function HomeScreen(): ReactNode {
  const { controls, fakes } = usePhone();
  const screenTimeState = useObservable(fakes.screenTime.state);

  return (
    <section className="system-screen home-screen" aria-label="Home Screen">
      <div className="app-grid">
        {INSTALLED_APPS.map((app) => (
          <button
            key={app.name}
            data-shielded={findShieldedTokenRef(screenTimeState, app) !== null}
            onClick={() => controls.openApp(app.name)}
          >
            <AppIcon icon={app.icon} color={app.color} size={ICON_SIZE} />
            {app.name}
          </button>
        ))}
      </div>
      <div className="dock">
        <button aria-label="Ajar" onClick={() => controls.openApp('Ajar')}>
          <img className="app-icon" alt="" src={Asset.fromModule(ajarIcon).uri} width={ICON_SIZE} />
        </button>
        <button aria-label="Settings" onClick={() => controls.openApp('Settings')}>
          <AppIcon icon="cog" color="#7C8190" size={ICON_SIZE} />
        </button>
      </div>
    </section>
  );
}
