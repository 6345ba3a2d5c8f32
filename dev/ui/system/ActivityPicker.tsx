import './ActivityPicker.css';

import { useState, type ReactNode } from 'react';

import { MAX_TOKEN_COUNT } from '@/constants/limits';

import type { PickerRequest } from '../../phone/createSimulatedPhone';
import { CATEGORY_NAMES, INSTALLED_APPS } from '../../phone/installedApps';
import { AppIcon } from './AppIcon';
import { PickerRow } from './PickerRow';

/** Selected together, to exceed the limit. */
const OTHER_TOKEN_REFS = Array.from({ length: MAX_TOKEN_COUNT + 1 }, (_, index) => `app:${index}`);

/** Simulates FamilyActivityPicker. */
export function ActivityPicker({ initialTokenRefs, closePicker }: PickerRequest): ReactNode {
  const [selection, setSelection] = useState(initialTokenRefs);

  function getRowProps(tokenRefs: string[]): { isChecked: boolean; onToggle: () => void } {
    const isChecked = tokenRefs.every((tokenRef) => selection.includes(tokenRef));
    const remainder = selection.filter((tokenRef) => !tokenRefs.includes(tokenRef));
    return {
      isChecked,
      onToggle: () => setSelection(isChecked ? remainder : [...remainder, ...tokenRefs]),
    };
  }

  return (
    <div className="system-screen picker-backdrop">
      <div className="activity-picker" role="dialog" aria-label="Choose Activities">
        <header>
          <button onClick={() => closePicker(null)}>Cancel</button>
          <strong>Choose Activities</strong>
          <button onClick={() => closePicker(selection)}>
            <strong>Done</strong>
          </button>
        </header>
        <div className="scroll-area">
          {CATEGORY_NAMES.map((categoryName) => (
            <div key={categoryName} className="cell-group">
              <PickerRow {...getRowProps([`category:${categoryName}`])}>
                <strong>{categoryName}</strong>
                <small>Category</small>
              </PickerRow>
              {INSTALLED_APPS.filter((app) => app.categoryName === categoryName).map((app) => (
                <PickerRow key={app.name} {...getRowProps([`app:${app.name}`])}>
                  <AppIcon icon={app.icon} color={app.color} size={30} />
                  {app.name}
                </PickerRow>
              ))}
            </div>
          ))}
          <div className="cell-group">
            <PickerRow {...getRowProps(OTHER_TOKEN_REFS)}>
              {OTHER_TOKEN_REFS.length} other apps
            </PickerRow>
          </div>
        </div>
      </div>
    </div>
  );
}
