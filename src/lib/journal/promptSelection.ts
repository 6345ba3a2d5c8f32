import { PROMPTS, type Prompt } from '@/data/prompts';

export function findPrompt(promptId: string | null): Prompt | undefined {
  return PROMPTS.find((prompt) => prompt.id === promptId);
}

/** Picks any prompt except `currentPromptId`. `randomFraction` is in the range [0, 1). */
export function pickPrompt(currentPromptId: string | null, randomFraction: number): Prompt {
  const candidates = PROMPTS.filter((prompt) => prompt.id !== currentPromptId);
  const prompt = candidates[Math.floor(randomFraction * candidates.length)];
  if (!prompt) throw new RangeError(`randomFraction must be in [0, 1), received ${randomFraction}`);
  return prompt;
}
