import type { ReactNode } from 'react';

import { useObservable } from '@/hooks/useObservable';

import { usePhone } from '../PhoneContext';
import { SelectRow } from './SelectRow';
import { useSettingsVisit } from './useSettingsVisit';

export function PermissionControls(): ReactNode {
  const { controls, fakes, state } = usePhone();
  const visitSettings = useSettingsVisit();
  const { authenticationResult } = useObservable(state);
  const { authorizationStatus, authorizationResponse } = useObservable(fakes.screenTime.state);
  const { permission, promptResponse } = useObservable(fakes.notifications.state);

  return (
    <fieldset className="panel-group">
      <legend>Permissions</legend>
      <SelectRow
        label="Screen Time"
        labelsByValue={{
          notDetermined: 'Not asked',
          approved: 'Allowed',
          denied: 'Denied or revoked',
        }}
        value={authorizationStatus}
        onChange={(value) =>
          visitSettings(() => controls.updateScreenTime({ authorizationStatus: value }))
        }
      />
      <SelectRow
        label="Screen Time prompt"
        labelsByValue={{
          approved: 'Allow',
          refused: 'Refuse',
          noPasscode: 'No passcode',
          offline: 'Offline',
          restricted: 'Restricted',
          unknown: 'Unknown error',
        }}
        value={
          authorizationResponse.status === 'denied' ? authorizationResponse.reason : 'approved'
        }
        onChange={(value) =>
          controls.updateScreenTime({
            authorizationResponse:
              value === 'approved' ? { status: value } : { status: 'denied', reason: value },
          })
        }
      />
      <SelectRow
        label="Notifications"
        labelsByValue={{
          undetermined: 'Not asked',
          granted: 'Allowed',
          denied: 'Denied or revoked',
        }}
        value={permission}
        onChange={(value) =>
          visitSettings(() => controls.updateNotifications({ permission: value }))
        }
      />
      <SelectRow
        label="Notification prompt"
        labelsByValue={{ granted: 'Allow', denied: 'Refuse' }}
        value={promptResponse}
        onChange={(value) => controls.updateNotifications({ promptResponse: value })}
      />
      <SelectRow
        label="Face ID"
        labelsByValue={{
          authenticated: 'Recognised',
          rejected: 'Not recognised',
          unavailable: 'No passcode',
        }}
        value={authenticationResult}
        onChange={(value) => controls.updatePhone({ authenticationResult: value })}
      />
    </fieldset>
  );
}
