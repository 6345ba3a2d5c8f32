import { splitFirstSentence } from './splitFirstSentence';

test('splits after the first of several sentences', () => {
  expect(splitFirstSentence('One. Two. Three.')).toEqual(['One.', 'Two. Three.']);
});

test('a single sentence has an empty remainder', () => {
  expect(splitFirstSentence('Only one.')).toEqual(['Only one.', '']);
});
