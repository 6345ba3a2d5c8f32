import { screen } from '@testing-library/react-native';

import { PROMPTS } from '@/data/prompts';
import { pressButton } from '@test/actions';
import {
  getEditor,
  getListedFirstLines,
  openEntry,
  typeEntryBody,
  writeNewEntry,
} from '@test/journalActions';
import { renderApp } from '@test/renderApp';

async function writeEntryAndLeave() {
  const app = await renderApp();
  await writeNewEntry('Mostly tired.\nNot curious.');
  const prompt = PROMPTS.find(({ text }) => screen.queryByText(text))!;
  await pressButton('Back');
  return { app, prompt };
}

test('a written entry is listed by its first line', async () => {
  await writeEntryAndLeave();

  expect(getListedFirstLines()).toEqual(['Mostly tired.']);
});

test('a reopened entry has its text and its prompt', async () => {
  const { prompt } = await writeEntryAndLeave();

  await openEntry();

  expect(getEditor()).toHaveProp('value', 'Mostly tired.\nNot curious.');
  expect(screen.getByText(prompt.text)).toBeOnTheScreen();
});

test('an edit persists across a relaunch', async () => {
  const { app } = await writeEntryAndLeave();
  await openEntry();
  await typeEntryBody('Rested now.');
  await pressButton('Back');

  await app.relaunchApp();
  await openEntry();

  expect(getEditor()).toHaveDisplayValue('Rested now.');
});

test('a confirmed deletion removes the entry', async () => {
  const { app } = await writeEntryAndLeave();
  await openEntry();

  await pressButton('Delete entry');
  await pressButton('Delete');

  expect(screen.getByText('Nothing written yet')).toBeOnTheScreen();
  expect(app.readStore('journalEntries')).toEqual([]);
});

test('a cancelled deletion keeps the entry', async () => {
  const { app } = await writeEntryAndLeave();
  await openEntry();

  await pressButton('Delete entry');
  await pressButton('Keep entry');

  expect(app.readStore('journalEntries')).toHaveLength(1);
});
