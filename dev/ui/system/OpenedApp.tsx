import './OpenedApp.css';

import type { ReactNode } from 'react';

import { useObservable } from '@/hooks/useObservable';

import { findShieldedTokenRef } from '../../phone/findShieldedTokenRef';
import type { InstalledApp } from '../../phone/installedApps';
import { usePhone } from '../PhoneContext';
import { AppIcon } from './AppIcon';
import { Shield } from './Shield';

const POST_HUE_DEGREES = [0, 70, 160, 250, 310];

/** An invented app's feed, or the shield while one covers it. */
export function OpenedApp({ app }: { app: InstalledApp }): ReactNode {
  const tokenRef = findShieldedTokenRef(useObservable(usePhone().fakes.screenTime.state), app);
  if (tokenRef !== null) return <Shield tokenRef={tokenRef} />;

  return (
    <section className="system-screen" aria-label={app.name}>
      <h1 className="large-title">
        <AppIcon icon={app.icon} color={app.color} size={36} />
        {app.name}
      </h1>
      <div className="scroll-area" tabIndex={0} style={{ color: app.color }}>
        {POST_HUE_DEGREES.map((degrees) => (
          <div
            key={degrees}
            className="feed-post"
            style={{ filter: `hue-rotate(${degrees}deg)` }}
          />
        ))}
      </div>
    </section>
  );
}
