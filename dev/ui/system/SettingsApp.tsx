import type { ReactNode } from 'react';

import { AppSwitch } from '@/components/ui/AppSwitch';
import { useObservable } from '@/hooks/useObservable';

import { usePhone } from '../PhoneContext';

/** Ajar's page in the Settings app. */
export function SettingsApp(): ReactNode {
  const { controls, fakes } = usePhone();
  const { authorizationStatus } = useObservable(fakes.screenTime.state);
  const { permission } = useObservable(fakes.notifications.state);

  return (
    <section className="system-screen" aria-label="Settings">
      <h1 className="large-title">Settings</h1>
      <div className="scroll-area">
        <div className="cell-group">
          <div className="cell">
            <span>Screen Time access</span>
            <AppSwitch
              label="Screen Time access"
              value={authorizationStatus === 'approved'}
              onValueChange={(isOn) =>
                controls.updateScreenTime({ authorizationStatus: isOn ? 'approved' : 'denied' })
              }
            />
          </div>
          {permission !== 'undetermined' && (
            <div className="cell">
              <span>Notifications</span>
              <AppSwitch
                label="Notifications"
                value={permission === 'granted'}
                onValueChange={(isOn) =>
                  controls.updateNotifications({ permission: isOn ? 'granted' : 'denied' })
                }
              />
            </div>
          )}
        </div>
        <div className="cell-group">
          <button className="cell" onClick={() => controls.openApp('Ajar')}>
            Back to Ajar
          </button>
        </div>
      </div>
    </section>
  );
}
