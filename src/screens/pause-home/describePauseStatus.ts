import type { PauseStatus } from '@/lib/pause/getPauseStatus';
import { formatSelection } from '@/lib/pause/selection';

const UNLOCK_DETAILS = {
  oneToken: 'Your app is open until then.',
  severalTokens: 'Every pause is back by then.',
  allTokens: 'Your apps are open until then.',
};

export function describePauseStatus(
  status: PauseStatus,
  formatTime: (time: Date) => string,
): { title: string; detail: string } {
  switch (status.kind) {
    case 'on': {
      const { appCount, categoryCount } = status.selection;
      const isSingleApp = appCount === 1 && categoryCount === 0;
      return {
        title: `Pauses on for ${formatSelection(status.selection)}`,
        detail: `You can always open ${isSingleApp ? 'it' : 'them'}.`,
      };
    }
    case 'unlocked':
      return {
        title: `Paused until ${formatTime(status.endsAt)}`,
        detail: UNLOCK_DETAILS[status.scope],
      };
    case 'off':
      return { title: 'Off', detail: 'Your apps open as usual.' };
    case 'noSelection':
      return { title: 'No apps chosen yet', detail: 'One or two is plenty.' };
    case 'accessNeeded':
      return { title: 'Off: Screen Time access needed', detail: 'Everything else still works.' };
    case 'fault':
      return {
        title: 'Pauses are off for now',
        detail: "Screen Time didn't respond, so your apps open as usual.",
      };
    case 'unreadable':
      return { title: 'Pauses are unchanged', detail: 'You can always open your apps.' };
  }
}
