import { usePhone } from '../PhoneContext';

/**
 * Returns a function that runs `applyChange` during a visit to the Settings app. Ajar reads
 * permissions and the time format only when it returns to the foreground.
 */
export function useSettingsVisit(): (applyChange: () => void) => void {
  const { controls, state } = usePhone();
  return (applyChange) => {
    const { foregroundName } = state.getValue();
    controls.openApp('Settings');
    applyChange();
    controls.openApp(foregroundName);
  };
}
