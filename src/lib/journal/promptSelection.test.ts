import { PROMPTS } from '@/data/prompts';

import { pickPrompt } from './promptSelection';

const PROMPT_IDS = PROMPTS.map(({ id }) => id);
const RANDOM_FRACTIONS = Array.from({ length: 100 }, (_, index) => index / 100);

test('there are at least 30 different prompts', () => {
  expect(new Set(PROMPTS.map(({ text }) => text)).size).toBeGreaterThanOrEqual(30);
});

test('prompt ids are unique', () => {
  expect([...new Set(PROMPT_IDS)]).toEqual(PROMPT_IDS);
});

test('a shuffle can pick every prompt except the current one', () => {
  for (const currentId of PROMPT_IDS) {
    const pickedIds = new Set(
      RANDOM_FRACTIONS.map((fraction) => pickPrompt(currentId, fraction).id),
    );

    expect([...pickedIds]).toEqual(PROMPT_IDS.filter((id) => id !== currentId));
  }
});
