import { getErrorMessage } from './getErrorMessage';

test('translates a known error code', () => {
  const error = { status: 401, code: 'invalid_credentials', message: 'invalid credentials' };
  expect(getErrorMessage(error)).toBe('That email and password don’t match.');
});

test('gives the reason of a refusal with an unknown code', () => {
  const error = { status: 422, code: 'added_later', message: 'The limit is 5.' };
  expect(getErrorMessage(error)).toBe('The limit is 5.');
});

test('hides the text of a programming error', () => {
  expect(getErrorMessage(new TypeError('x is undefined'))).toMatch(/^Something went wrong/);
});
