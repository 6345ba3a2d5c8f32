import { validateLengthChange } from './textLength';

test('text at the limit is accepted', () => {
  expect(validateLengthChange('', 'abc', 3)).toBeNull();
});

test('text over the limit is rejected', () => {
  expect(validateLengthChange('', 'abcd', 3)).toContain('3 characters');
});

test('a surrogate pair counts as one character', () => {
  expect(validateLengthChange('', '🙂🙂🙂', 3)).toBeNull();
});

test('text that is already over the limit can be shortened', () => {
  expect(validateLengthChange('abcdef', 'abcde', 3)).toBeNull();
});
