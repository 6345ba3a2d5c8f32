import { PROMPTS } from './prompts';

test('there are at least 30 different prompts', () => {
  expect(new Set(PROMPTS.map(({ text }) => text)).size).toBeGreaterThanOrEqual(30);
});

test('prompt ids are unique', () => {
  const promptIds = PROMPTS.map(({ id }) => id);

  expect([...new Set(promptIds)]).toEqual(promptIds);
});
