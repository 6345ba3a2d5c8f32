import { fireEvent, screen } from '@testing-library/react-native';

import { dismissSheet, pressButton, runAction, typeText } from '@test/actions';
import { createTestDevice } from '@test/createTestDevice';
import {
  addInsteadItem,
  getListedItemTexts,
  renderInsteadList,
  selectItemAction,
} from '@test/insteadActions';
import { launchApp } from '@test/renderApp';
import { openYouRow } from '@test/youActions';

describe('adding', () => {
  test('a tapped suggestion becomes an item and is no longer suggested', async () => {
    await renderInsteadList();

    await pressButton('Stretch');

    expect(getListedItemTexts()).toEqual(['Stretch']);
    expect(screen.getAllByText('Stretch')).toHaveLength(1);
  });

  test('the field is cleared', async () => {
    await renderInsteadList();

    await addInsteadItem('Tea');

    expect(screen.getByLabelText('New Instead List item')).toHaveDisplayValue('');
  });

  test('text is trimmed to one line', async () => {
    await renderInsteadList();

    await addInsteadItem('  Ring\r\nSam \n');

    expect(getListedItemTexts()).toEqual(['Ring Sam']);
  });

  test('blank text is rejected with a message', async () => {
    await renderInsteadList();

    await addInsteadItem('   ');

    expect(screen.getByText('Type a few words first.')).toBeOnTheScreen();
    expect(getListedItemTexts()).toEqual([]);
  });

  test('80 emoji are accepted', async () => {
    await renderInsteadList();

    await addInsteadItem('🌿'.repeat(80));

    expect(getListedItemTexts()).toEqual(['🌿'.repeat(80)]);
  });

  test('an 81st character is rejected with a message', async () => {
    await renderInsteadList();

    await typeText('New Instead List item', 'a'.repeat(81));

    expect(screen.getByText(/room for 80 characters/)).toBeOnTheScreen();
  });

  test('emoji, right-to-left script, quotes and markup survive a relaunch', async () => {
    const text = `👩‍👩‍👧 اشرب شاي "it's" <b>&amp;</b> \\n`;
    const app = await renderInsteadList();
    await addInsteadItem(text);

    await app.relaunchApp();
    await openYouRow('Instead List');

    expect(getListedItemTexts()).toEqual([text]);
  });

  test('text left in the field is added on leaving', async () => {
    const app = await renderInsteadList();
    await typeText('New Instead List item', 'Tea');

    await pressButton('Back');

    expect(app.readStore('insteadItems')).toMatchObject([{ text: 'Tea' }]);
  });

  test('an item stays listed after a failed write', async () => {
    const app = await renderInsteadList();
    app.storage.setWritesFailing(true);

    await addInsteadItem('Tea');

    expect(screen.getByText("Couldn't save. Try again.")).toBeOnTheScreen();
    expect(getListedItemTexts()).toEqual(['Tea']);
  });
});

describe('editing', () => {
  async function editFirstItem(text: string) {
    await renderInsteadList(['Tea', 'Walk']);
    await selectItemAction('Tea', 'Edit');
    await typeText('Item text', text);
  }

  test('Save changes the text and keeps the position', async () => {
    await editFirstItem(' Mint tea ');

    await pressButton('Save');

    expect(getListedItemTexts()).toEqual(['Mint tea', 'Walk']);
  });

  test('dismissing the sheet saves the typed text', async () => {
    await editFirstItem('Mint tea');

    await dismissSheet();

    expect(getListedItemTexts()).toEqual(['Mint tea', 'Walk']);
  });

  test('Cancel discards the typed text', async () => {
    await editFirstItem('Mint tea');

    await pressButton('Cancel');

    expect(getListedItemTexts()).toEqual(['Tea', 'Walk']);
  });

  test('dismissing the sheet with blank text keeps the item', async () => {
    await editFirstItem(' ');

    await dismissSheet();

    expect(getListedItemTexts()).toEqual(['Tea', 'Walk']);
  });
});

describe('deleting', () => {
  test('Delete removes the item from storage', async () => {
    const app = await renderInsteadList(['Tea', 'Walk']);

    await selectItemAction('Tea', 'Delete');

    expect(app.readStore('insteadItems')).toMatchObject([{ text: 'Walk', position: 0 }]);
  });

  test('Undo restores the item at its position', async () => {
    await renderInsteadList(['Tea', 'Walk', 'Read']);
    await selectItemAction('Walk', 'Delete');

    await pressButton('Undo');

    expect(getListedItemTexts()).toEqual(['Tea', 'Walk', 'Read']);
  });
});

describe('reordering', () => {
  test('a drop moves the item', async () => {
    await renderInsteadList(['Tea', 'Walk', 'Read']);

    await runAction(() =>
      fireEvent(screen.getByTestId('instead-list'), 'dragEnd', { from: 2, to: 0 }),
    );

    expect(getListedItemTexts()).toEqual(['Read', 'Tea', 'Walk']);
  });

  test.each([
    ['Tea', ['Edit', 'Move down', 'Delete']],
    ['Walk', ['Edit', 'Move up', 'Delete']],
  ])('the menu of %s offers no move past the end of the list', async (text, expectedLabels) => {
    await renderInsteadList(['Tea', 'Walk']);

    await pressButton(`Options for ${text}`);

    const labels = screen.getAllByRole('menuitem').map(({ props }) => props.accessibilityLabel);
    expect(labels).toEqual(expectedLabels);
  });

  test("VoiceOver's Move down action moves the item", async () => {
    await renderInsteadList(['Tea', 'Walk']);

    await runAction(() =>
      fireEvent(screen.getByRole('button', { name: 'Tea' }), 'accessibilityAction', {
        nativeEvent: { actionName: 'Move down' },
      }),
    );

    expect(getListedItemTexts()).toEqual(['Walk', 'Tea']);
  });

  test('a move announces the new position', async () => {
    const app = await renderInsteadList(['Tea', 'Walk']);

    await selectItemAction('Tea', 'Move down');

    expect(app.accessibility.announcements).toContain('Tea, now 2 of 2');
  });
});

test('an unreadable list shows its error instead of the field', async () => {
  const device = createTestDevice();
  device.corruptStore('insteadItems');
  await launchApp(device);

  await openYouRow('Instead List');

  expect(screen.getByText("Couldn't open your Instead List")).toBeOnTheScreen();
  expect(screen.queryByLabelText('New Instead List item')).toBeNull();
});
