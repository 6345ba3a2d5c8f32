import { screen } from '@testing-library/react-native';

import { openTab, pressButton, typeText } from './actions';

export function getEditor() {
  return screen.getByLabelText('Journal entry');
}

export function typeEntryBody(body: string) {
  return typeText('Journal entry', body);
}

/** Opens a new entry from any tab and types `body`. The editor stays open. */
export async function writeNewEntry(body: string) {
  await openTab('Journal');
  await pressButton('New entry');
  await typeEntryBody(body);
}

/** A row's label is its first line, its date and its time. */
const ROW_LABEL_PATTERN = /^(.+), \d+ \w+( \d{4})?, \d\d:\d\d$/;

/** Opens the only listed entry from any tab. */
export async function openEntry() {
  await openTab('Journal');
  await pressButton(ROW_LABEL_PATTERN);
}

export function getListedFirstLines() {
  return screen
    .queryAllByLabelText(ROW_LABEL_PATTERN)
    .map((row) => ROW_LABEL_PATTERN.exec(row.props.accessibilityLabel)![1]);
}
