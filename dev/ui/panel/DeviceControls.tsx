import type { ReactNode } from 'react';

import { useObservable } from '@/hooks/useObservable';

import { FONT_SCALE } from '../../browser/fontScale';
import { usePhone } from '../PhoneContext';
import { reloadWithParameter } from './reloadWithParameter';
import { SelectRow } from './SelectRow';
import { useSettingsVisit } from './useSettingsVisit';

export function DeviceControls({ isFramed }: { isFramed: boolean }): ReactNode {
  const { controls, fakes, state } = usePhone();
  const visitSettings = useSettingsVisit();
  const { modelName, uses24HourClock } = useObservable(state);
  const { canOpenAppFromShield } = useObservable(fakes.screenTime.state);

  function changeIosVersion(version: 'current' | 'older'): void {
    controls.updateScreenTime({ canOpenAppFromShield: version === 'current' });
    void controls.relaunchApp();
  }

  return (
    <fieldset className="panel-group">
      <legend>iPhone</legend>
      <SelectRow
        label="iOS version"
        labelsByValue={{ current: '26.5 or later', older: '16.4 to 26.4' }}
        value={canOpenAppFromShield ? 'current' : 'older'}
        onChange={changeIosVersion}
      />
      {isFramed && (
        <SelectRow
          label="Screen size"
          labelsByValue={{ small: '375 × 667', medium: '390 × 844', large: '440 × 956' }}
          value={modelName}
          onChange={(value) => controls.updatePhone({ modelName: value })}
        />
      )}
      <SelectRow<string>
        label="Text size"
        labelsByValue={{ '1.00': '100%', '1.35': '135%', '2.00': '200%' }}
        value={FONT_SCALE.toFixed(2)}
        onChange={(value) => reloadWithParameter('fontScale', value)}
      />
      <SelectRow
        label="Time format"
        labelsByValue={{ h24: '24-hour', h12: '12-hour' }}
        value={uses24HourClock ? 'h24' : 'h12'}
        onChange={(value) =>
          visitSettings(() => controls.updatePhone({ uses24HourClock: value === 'h24' }))
        }
      />
    </fieldset>
  );
}
