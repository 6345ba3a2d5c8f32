import type { ReactNode } from 'react';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { App } from '@/App';
import { useObservable } from '@/hooks/useObservable';

import { BrowserTimePicker } from '../browser/BrowserTimePicker';
import type { ScreenLayout } from '../browser/trackScreenLayout';
import { usePhone } from './PhoneContext';
import { SystemLayers } from './system/SystemLayers';

export function PhoneScreen({ layout }: { layout: ScreenLayout }): ReactNode {
  const phone = usePhone();
  const { foregroundName } = useObservable(phone.state);
  const isAppRunning = useObservable(phone.isAppRunning);
  const pickerRequest = useObservable(phone.pickerRequest);
  const isAppCovered = foregroundName !== 'Ajar' || pickerRequest !== null;
  const { frame, insets } = layout;
  const style = {
    width: frame.width,
    height: frame.height,
    '--top-inset': `${insets.top}px`,
    '--bottom-inset': `${insets.bottom}px`,
  };

  return (
    <div className="phone-screen" style={style}>
      <div className="app" data-testid="app" aria-hidden={isAppCovered} inert={isAppCovered}>
        <SafeAreaFrameContext value={frame}>
          <SafeAreaInsetsContext value={insets}>
            {isAppRunning && <App services={phone.services} TimePicker={BrowserTimePicker} />}
          </SafeAreaInsetsContext>
        </SafeAreaFrameContext>
      </div>
      <SystemLayers />
      {insets.bottom > 0 && (
        <div
          className="home-indicator"
          title="Home Screen"
          onClick={() => phone.controls.openApp('Home')}
        />
      )}
    </div>
  );
}
