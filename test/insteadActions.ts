import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton, runAction, typeText } from './actions';
import { buildInsteadItems } from './builders';
import { renderApp } from './renderApp';
import { openYouRow } from './youActions';

export async function renderInsteadList(texts: string[] = []) {
  const app = await renderApp({ insteadItems: buildInsteadItems(texts) });
  await openYouRow('Instead List');
  return app;
}

export async function addInsteadItem(text: string) {
  await typeText('New Instead List item', text);
  await pressButton('Add item');
}

export async function selectItemAction(text: string, name: string) {
  await pressButton(`Options for ${text}`);
  await runAction(() => fireEvent.press(screen.getByRole('menuitem', { name })));
}

export function getListedItemTexts() {
  return screen.queryAllByHintText('Edits this item').map((row) => row.props.accessibilityLabel);
}
