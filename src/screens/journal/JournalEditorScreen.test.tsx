import { fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Keyboard } from 'react-native';

import { PROMPTS } from '@/data/prompts';
import { pressButton, runAction, showKeyboard } from '@test/actions';
import { buildJournalEntry } from '@test/builders';
import { getEditor, openEntry, typeEntryBody, writeNewEntry } from '@test/journalActions';
import { renderApp } from '@test/renderApp';

async function renderEditor(body = 'Stored', promptId: string | null = 'need') {
  const entry = buildJournalEntry({ body, promptId });
  const app = await renderApp({ journalEntries: [entry] });
  await openEntry();
  return { ...app, entry };
}

function getVisiblePromptIds() {
  return PROMPTS.filter(({ text }) => screen.queryByText(text)).map(({ id }) => id);
}

describe('prompt', () => {
  test('a shuffle shows and stores another prompt', async () => {
    const app = await renderEditor();

    await pressButton('Shuffle prompt');
    await app.advanceSeconds(2);

    const { promptId } = app.readStore('journalEntries')[0]!;
    expect(promptId).not.toBe('need');
    expect(getVisiblePromptIds()).toEqual([promptId]);
  });

  test('a removed prompt is stored as null', async () => {
    const app = await renderEditor();

    await pressButton('Remove prompt');
    await pressButton('Back');

    expect(app.readStore('journalEntries')).toMatchObject([{ promptId: null }]);
  });

  test.each([null, 'unknown-id'])('can be added when promptId is %j', async (promptId) => {
    await renderEditor('Stored', promptId);

    await pressButton('Add a prompt');

    expect(getVisiblePromptIds()).toHaveLength(1);
  });
});

describe('blank entry', () => {
  test('a new one is discarded without Undo', async () => {
    const app = await renderApp();
    await writeNewEntry(' \n');

    await pressButton('Back');

    expect(app.readStore('journalEntries')).toEqual([]);
    expect(screen.queryByText('Undo')).toBeNull();
  });

  test('an emptied one is removed on leaving', async () => {
    const app = await renderEditor();
    await typeEntryBody('');

    await pressButton('Back');

    expect(app.readStore('journalEntries')).toEqual([]);
  });

  test('Undo restores an emptied one', async () => {
    const app = await renderEditor();
    await typeEntryBody('');
    await pressButton('Back');

    await pressButton('Undo');

    expect(app.readStore('journalEntries')).toEqual([app.entry]);
  });

  test('text typed after a cancelled back swipe is saved', async () => {
    const app = await renderEditor();
    await typeEntryBody('');

    for (const eventName of ['willDisappear', 'gestureCancel', 'willAppear', 'appear'])
      await runAction(() => fireEvent(getEditor(), eventName));
    await typeEntryBody('Rewritten');
    await app.advanceSeconds(2);

    expect(app.readStore('journalEntries')).toMatchObject([{ body: 'Rewritten' }]);
  });

  test('a completed back swipe offers Undo', async () => {
    await renderEditor();
    await typeEntryBody('');

    await runAction(() =>
      fireEvent(getEditor(), 'dismissed', { nativeEvent: { dismissCount: 1 } }),
    );

    expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
  });
});

describe('length limit', () => {
  test('the remaining length is hidden at 1,000 characters below the limit', async () => {
    await renderEditor('a'.repeat(19_000));

    expect(screen.queryByText(/characters left/)).toBeNull();
  });

  test('an emoji counts as one of the remaining characters', async () => {
    await renderEditor(`${'a'.repeat(19_998)}🌿`);

    expect(screen.getByText('1 character left')).toBeOnTheScreen();
  });

  test('a paste past the limit is rejected with a message, not truncated', async () => {
    await renderEditor();

    await typeEntryBody(`Stored${'🌿'.repeat(19_995)}`);

    expect(getEditor()).toHaveDisplayValue('Stored');
    expect(screen.getByText(/room for 20,000 characters/)).toBeOnTheScreen();
  });
});

test.each([
  ['emoji', '👩🏽‍🚀 🇳🇴 ❤️'],
  ['right-to-left script', 'שלום \u200Fمرحبا 123'],
  ['Windows line ends and outer spaces', '  One\r\n\r\nTwo\r\n'],
  ['quotes', `"double" 'single' “curly” \\"escaped\\"`],
  ['markup', '<b>bold</b> &amp; **stars** {{braces}} $&'],
])('text with %s is unchanged after a relaunch', async (_description, body) => {
  const app = await renderApp();
  await writeNewEntry(body);
  await pressButton('Back');

  await app.relaunchApp();
  await openEntry();

  expect(getEditor()).toHaveProp('value', body);
});

test('a header button dismisses the keyboard', async () => {
  await renderEditor();
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  await showKeyboard();

  await pressButton('Hide keyboard');

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

test('the selection is set again after the keyboard opens, which scrolls to the caret', async () => {
  await renderEditor();
  // React Native's mock of TextInput lacks this method.
  const setSelection = jest.fn();
  screen.UNSAFE_getByProps({ multiline: true }).instance.setSelection = setSelection;
  fireEvent(getEditor(), 'focus');
  fireEvent(getEditor(), 'selectionChange', { nativeEvent: { selection: { start: 2, end: 2 } } });

  await runAction(() => DeviceEventEmitter.emit('keyboardDidShow', {}));

  expect(setSelection.mock.calls).toEqual([[2, 2]]);
});

test('a keystroke renders no view but the input', async () => {
  await renderEditor();
  // A view has a new props object after each render.
  const views = screen.root.findAll(({ type }) => typeof type === 'string');
  const initialProps = views.map(({ props }) => props);

  await typeEntryBody('Stored.');

  const renderedViews = views.filter(({ props }, index) => props !== initialProps[index]);
  expect(renderedViews.map(({ type }) => type)).toEqual(['TextInput']);
});
