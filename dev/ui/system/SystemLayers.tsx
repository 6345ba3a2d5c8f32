import './SystemLayers.css';

import type { ReactNode } from 'react';

import { useObservable } from '@/hooks/useObservable';

import { INSTALLED_APPS } from '../../phone/installedApps';
import { usePhone } from '../PhoneContext';
import { ActivityPicker } from './ActivityPicker';
import { HomeScreen } from './HomeScreen';
import { NotificationBanner } from './NotificationBanner';
import { OpenedApp } from './OpenedApp';
import { SettingsApp } from './SettingsApp';
import { StatusBar } from './StatusBar';

/** Everything that iOS or another app draws over Ajar, from back to front. */
export function SystemLayers(): ReactNode {
  const phone = usePhone();
  const { foregroundName } = useObservable(phone.state);
  const pickerRequest = useObservable(phone.pickerRequest);
  const openedApp = INSTALLED_APPS.find((app) => app.name === foregroundName);

  return (
    <>
      {foregroundName === 'Ajar' && pickerRequest && <ActivityPicker {...pickerRequest} />}
      {foregroundName === 'Home' && <HomeScreen />}
      {foregroundName === 'Settings' && <SettingsApp />}
      {openedApp && <OpenedApp app={openedApp} />}
      <NotificationBanner />
      <StatusBar />
    </>
  );
}
