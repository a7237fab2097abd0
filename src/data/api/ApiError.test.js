import { ApiError } from './ApiError';

test.each([
  ['no response', undefined, true],
  ['a server error', { status: 500, data: { code: 'internal_error' } }, true],
  ['a captive portal’s refusal', { status: 403, data: '<html>Log in to Wi-Fi</html>' }, true],
  ['a validation error', { status: 400, data: { code: 'validation_failed' } }, false],
])('classifies %s', (_name, response, isTransient) => {
  expect(ApiError.fromAxiosError({ response, message: '' }).isTransient).toBe(isTransient);
});
