import {
  addInsteadItem,
  getListedItemTexts,
  renderInsteadList,
  selectItemAction,
} from '@test/insteadActions';
import { openYouRow } from '@test/youActions';

test('three reordered items keep their order after a restart', async () => {
  const app = await renderInsteadList();
  for (const text of ['Tea', 'Walk', 'Read']) await addInsteadItem(text);
  await selectItemAction('Tea', 'Move down');
  await selectItemAction('Read', 'Move up');

  await app.relaunchApp();
  await openYouRow('Instead List');

  expect(getListedItemTexts()).toEqual(['Walk', 'Read', 'Tea']);
});
