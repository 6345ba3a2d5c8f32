export interface Prompt {
  id: string;
  text: string;
}

/** Journal entries store the `id`, so an id is never renamed or reused. */
export const PROMPTS: readonly Prompt[] = [
  { id: 'need', text: 'What do you need right now?' },
  { id: 'hoping', text: 'What are you hoping to find?' },
  { id: 'weather', text: 'If your mood were weather, what would it be?' },
  { id: 'sounds', text: 'What can you hear from where you are?' },
  { id: 'room', text: "What's taking up the most room in your mind?" },
  { id: 'tomorrow', text: 'What could wait until tomorrow?' },
  { id: 'body', text: 'What is your body asking for?' },
  { id: 'enough', text: 'What would be enough for today?' },
  { id: 'three-words', text: 'Which three words fit this moment?' },
  { id: 'light', text: "What's the light like where you are?" },
  { id: 'next-hour', text: 'How would you like the next hour to feel?' },
  { id: 'friend', text: 'What would a good friend say to you now?' },
  { id: 'curious', text: 'What are you curious about today?' },
  { id: 'rest', text: 'What would rest look like today?' },
  { id: 'person', text: "Who's on your mind?" },
  { id: 'object', text: 'What do you notice about the nearest object?' },
  { id: 'set-down', text: 'What would you like to set down for a while?' },
  { id: 'energy', text: "How's your energy, honestly?" },
  { id: 'easier', text: 'What would make today a little easier?' },
  { id: 'outside', text: "What's going on outside just now?" },
  { id: 'ten-minutes', text: 'What would you do with ten quiet minutes?' },
  { id: 'drift', text: 'Where does your attention keep drifting?' },
  { id: 'undecided', text: "What doesn't need deciding yet?" },
  { id: 'comfort', text: 'What would make you a bit more comfortable?' },
  { id: 'company', text: 'Do you feel like company or quiet?' },
  { id: 'hands', text: 'What would your hands like to be doing?' },
  { id: 'pace', text: 'What pace would suit you today?' },
  { id: 'title', text: 'If today had a title, what would it be?' },
  { id: 'waiting', text: 'Are you waiting for anything?' },
  { id: 'say', text: 'What would you like to say, just to this page?' },
  { id: 'colour', text: 'What colour is this moment?' },
  { id: 'unfinished', text: "What's fine to leave unfinished?" },
  { id: 'space', text: 'What would you like more space for?' },
  { id: 'anywhere', text: 'Where would you like to be sitting right now?' },
  { id: 'matters', text: 'What matters to you this week?' },
  { id: 'small-step', text: "What's one small thing you feel like doing?" },
];
