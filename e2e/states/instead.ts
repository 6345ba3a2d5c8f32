import { getButton, getHeading, pressButton } from '../support/actions';
import { openInsteadList, startItemDrag } from '../support/insteadActions';
import type { ScreenState } from './ScreenState';

export const INSTEAD_STATES: ScreenState[] = [
  {
    name: 'instead-empty',
    scenario: 'onboarded',
    runSteps: async (page) => {
      await openInsteadList(page);
      await getHeading(page, 'Add one small thing').waitFor();
    },
  },
  {
    name: 'instead-blank-input',
    scenario: 'onboarded',
    runSteps: async (page) => {
      await openInsteadList(page);
      await pressButton(page, 'Stretch');
      await pressButton(page, 'Add item');
      await page.getByText('Type a few words first.').waitFor();
    },
  },
  {
    name: 'instead-long-list',
    scenario: 'long-instead-list',
    runSteps: async (page) => {
      await openInsteadList(page);
      await getButton(page, 'Read chapter 1').waitFor();
    },
  },
  {
    name: 'instead-dragging',
    scenario: 'two-weeks',
    runSteps: async (page) => {
      await openInsteadList(page);
      await startItemDrag(page, 2, 1);
    },
  },
  {
    name: 'instead-menu',
    scenario: 'two-weeks',
    runSteps: async (page) => {
      await openInsteadList(page);
      await pressButton(page, 'Options for Step outside for a minute');
      await page.getByRole('menuitem', { name: 'Move up' }).waitFor();
    },
  },
  {
    name: 'instead-edit',
    scenario: 'two-weeks',
    runSteps: async (page) => {
      await openInsteadList(page);
      await pressButton(page, 'Make a cup of tea');
      await getButton(page, 'Save').waitFor();
    },
  },
  {
    name: 'instead-undo',
    scenario: 'two-weeks',
    runSteps: async (page) => {
      await openInsteadList(page);
      await pressButton(page, 'Options for Make a cup of tea');
      await page.getByRole('menuitem', { name: 'Delete' }).click();
      await getButton(page, 'Undo').waitFor();
    },
  },
  {
    name: 'instead-unreadable',
    scenario: 'unreadable-instead-list',
    runSteps: async (page) => {
      await openInsteadList(page);
      await getHeading(page, "Couldn't open your Instead List").waitFor();
    },
  },
];
