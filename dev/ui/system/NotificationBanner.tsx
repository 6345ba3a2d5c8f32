import './NotificationBanner.css';

import { Asset } from 'expo-asset';
import type { ReactNode } from 'react';

import { useObservable } from '@/hooks/useObservable';

import ajarIcon from '../../../assets/images/icon-light.png';
import { usePhone } from '../PhoneContext';

/** Shows the newest delivered notification until it is tapped or cleared. */
export function NotificationBanner(): ReactNode {
  const { controls, fakes } = usePhone();
  const notification = useObservable(fakes.notifications.state).delivered.at(-1);
  if (!notification) return null;
  const { identifier, body } = notification;

  function openNotification(): void {
    fakes.notifications.tapNotification(identifier);
    controls.openApp('Ajar');
  }

  return (
    <section className="notification-banner" aria-label="Notification">
      <button onClick={openNotification}>
        <img className="app-icon" alt="" src={Asset.fromModule(ajarIcon).uri} width={38} />
        <span>
          <strong>Ajar</strong>
          {body}
        </span>
      </button>
      <button
        aria-label="Clear notification"
        onClick={() => void fakes.notifications.dismissDelivered(identifier)}
      >
        ×
      </button>
    </section>
  );
}
