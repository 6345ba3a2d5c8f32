export type GroundingPracticeId = 'senses' | 'feet' | 'blues';

interface GroundingPractice {
  id: GroundingPracticeId;
  title: string;
  summary: string;
  /** The first sentence of a step, and of `closing`, is the heading of its card. */
  steps: readonly string[];
  closing: string;
  /** The number shown on each step's card, in a practice that counts. */
  stepNumbers?: readonly number[];
}

/** Model-written. */
export const GROUNDING_PRACTICES: Record<GroundingPracticeId, GroundingPractice> = {
  senses: {
    id: 'senses',
    title: '5-4-3-2-1 senses',
    summary: 'One sense at a time',
    stepNumbers: [5, 4, 3, 2, 1],
    steps: [
      'Find five things you can see. A colour, a shadow, the edge of something. Skip any sense you like.',
      'Find four things you can feel. Your sleeve, the chair, the air on your face. Fewer is fine.',
      'Find three things you can hear. Something near, something far away. Quiet counts too.',
      'Find two things you can smell. The room, a drink, your own hands. If nothing comes, move on.',
      "Find one thing you can taste. Take a sip of something, or notice what's already there.",
    ],
    closing:
      "This is where you are. Look around once more, if you like. There's no hurry to move on.",
  },
  feet: {
    id: 'feet',
    title: 'Feet on floor',
    summary: 'Feel what holds you up',
    steps: [
      'Rest your feet on the floor. Sit or stand, shoes on or off. Hands on a table work just as well.',
      'Notice where they touch. Heels, soles, toes. Warm or cool, hard or soft.',
      "Press down a little. Feel the floor press back, then ease off. Skip this if it's uncomfortable.",
      'Let your weight be held. The floor or the chair can take some of it. Shift about if you want to.',
      'Stay for a few moments. Eyes open or closed. When your mind wanders, come back to your feet.',
    ],
    closing:
      "The floor is still there. Move when you're ready, and notice the first step if you like.",
  },
  blues: {
    id: 'blues',
    title: 'Name five blues',
    summary: 'Look around the room',
    stepNumbers: [1, 2, 3, 4, 5],
    steps: [
      'Find a blue close by. Name it, aloud or in your head. Any other colour works too.',
      'Find a blue far away. Across the room, or out of a window. Let your eyes take their time.',
      'Find the palest blue. Nearly white or nearly grey is close enough.',
      'Find the darkest blue. Try the shadows and the corners. What would you call that shade?',
      'Find the smallest blue. A thread, a button, a dot of light. Fewer than five is fine.',
    ],
    closing: 'Let the other colours back in. Take in the whole room for a moment, if you like.',
  },
};
