import { format } from 'date-fns/format';
import type { ReactNode } from 'react';

import { buildPracticeUrl, type PracticeId } from '@/lib/links/practiceLinks';

import { SCENARIO_NAMES } from '../../scenarios';
import { usePhone } from '../PhoneContext';
import { useSimulatedTime } from '../useSimulatedTime';
import { reloadWithParameter } from './reloadWithParameter';

const CLOCK_STEPS = [
  { label: '+10 s', seconds: 10 },
  { label: '+70 s', seconds: 70 },
  { label: '+5 min', seconds: 300 },
  { label: '+1 h', seconds: 3600 },
  { label: '+1 day', seconds: 86_400 },
];

const QUICK_ACTION_LABELS: Record<PracticeId, string> = {
  stuck: 'Stuck',
  urge: 'Urge',
  breathe: 'Breathe',
};

/** `onOpenApp` follows each action that changes what the phone displays. */
export function ActionControls({ onOpenApp }: { onOpenApp: () => void }): ReactNode {
  const { controls } = usePhone();
  const now = useSimulatedTime();

  function openLink(formData: FormData): void {
    controls.openUrl(formData.get('url') as string);
    onOpenApp();
  }

  return (
    <>
      <div className="panel-group">
        <div className="panel-row" onClick={onOpenApp}>
          <button data-primary onClick={() => controls.openApp('Home')}>
            Home Screen
          </button>
          <button onClick={() => void controls.relaunchApp()}>Relaunch Ajar</button>
        </div>
        <select
          aria-label="Scenario"
          value=""
          onChange={(event) => reloadWithParameter('scenario', event.target.value)}
        >
          <option value="">Load a scenario (replaces the data)</option>
          {SCENARIO_NAMES.map((name) => (
            <option key={name}>{name}</option>
          ))}
        </select>
      </div>
      <fieldset className="panel-group">
        <legend>Clock: {format(now, 'EEE d MMM, HH:mm')}</legend>
        <div className="panel-row">
          {CLOCK_STEPS.map(({ label, seconds }) => (
            <button key={label} onClick={() => void controls.advanceSeconds(seconds)}>
              {label}
            </button>
          ))}
        </div>
      </fieldset>
      <fieldset className="panel-group">
        <legend>Quick actions and links</legend>
        <div className="panel-row" onClick={onOpenApp}>
          {Object.entries(QUICK_ACTION_LABELS).map(([actionId, label]) => (
            <button
              key={actionId}
              aria-label={`${label} quick action`}
              onClick={() => controls.selectQuickAction(actionId)}
            >
              {label}
            </button>
          ))}
        </div>
        <form className="panel-row" action={openLink}>
          <input aria-label="Link" name="url" defaultValue={buildPracticeUrl('breathe')} />
          <button>Open link</button>
        </form>
      </fieldset>
    </>
  );
}
