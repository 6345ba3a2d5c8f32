import { GROUNDING_PRACTICES } from '@/data/groundingPractices';

import { CARD_ILLUSTRATIONS } from './cardIllustrations';

test.each(Object.values(GROUNDING_PRACTICES))('$title has an illustration per card', (practice) => {
  expect(CARD_ILLUSTRATIONS[practice.id]).toHaveLength(practice.steps.length + 1);
});

test('no illustration is used twice', () => {
  const illustrations = Object.values(CARD_ILLUSTRATIONS).flat();

  expect(new Set(illustrations).size).toBe(illustrations.length);
});
