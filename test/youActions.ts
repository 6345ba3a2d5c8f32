import { fireEvent, screen } from '@testing-library/react-native';

import { openTab, pressButton, runAction, typeText } from './actions';

/** Opens the You tab and presses the row with `title`. */
export async function openYouRow(title: string) {
  await openTab('You');
  await pressButton(title);
}

export function setReminderTime(hour: number, minute: number) {
  return runAction(() =>
    fireEvent(screen.getByLabelText('Reminder time'), 'change', { hour, minute }),
  );
}

export async function openDeleteDataSheet() {
  await openYouRow('Privacy & data');
  await pressButton('Delete all my data');
}

/** Runs "Delete all my data" from any tab, with its typed confirmation. */
export async function deleteAllData() {
  await openDeleteDataSheet();
  await typeText('Type DELETE to confirm', 'DELETE');
  await pressButton('Delete all my data');
}
