import { findInSources } from '../../dev/testing/sourceFiles';
import { getErrorMessage } from './getErrorMessage';

// The app acts on these by itself, or never sends the request that causes them.
const INTERNAL_CODES = [
  'invalid_refresh_token',
  'password_required',
  'session_discarded',
  'session_not_public',
  'session_private',
];

test('has text for each code with which the server refuses a request', () => {
  const codes = findInSources(
    'server/internal',
    /apperror\.(?:Unauthorized|Forbidden|Conflict|Gone|TooLarge|Unprocessable)\(\s*"(\w+)"/g,
  );
  const message = 'reason for developers';

  const codesWithoutText = codes.filter(
    (code) => getErrorMessage({ status: 409, code, message }) === message,
  );

  expect(codesWithoutText).toEqual(INTERNAL_CODES);
});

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
