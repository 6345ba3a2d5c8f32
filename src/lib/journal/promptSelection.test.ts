import { PROMPTS } from '@/data/prompts';

import { pickPrompt } from './promptSelection';

const PROMPT_IDS = PROMPTS.map(({ id }) => id);
const RANDOM_FRACTIONS = Array.from({ length: 100 }, (_, index) => index / 100);

test('a shuffle can pick every prompt except the current one', () => {
  for (const currentId of PROMPT_IDS) {
    const pickedIds = new Set(
      RANDOM_FRACTIONS.map((fraction) => pickPrompt(currentId, fraction).id),
    );

    expect([...pickedIds]).toEqual(PROMPT_IDS.filter((id) => id !== currentId));
  }
});
