import { AxiosError, type AxiosResponse } from 'axios';

import { classifyFailure, getRetryAfterMinutes } from './failures';

function createResponseError(response: Partial<AxiosResponse>) {
  return new AxiosError('failed', undefined, undefined, undefined, response as AxiosResponse);
}

it.each([
  [401, { code: 'unauthorized' }, 'unauthorized'],
  [401, { code: 'invalid_credentials' }, 'invalidCredentials'],
  [429, { code: 'rate_limited' }, 'rateLimited'],
  [500, { code: 'internal_error' }, 'serverError'],
  [502, '<h1>Bad Gateway</h1>', 'serverError'],
  [503, '', 'serverError'],
])('classifies status %d with %j as %s', (status, data, expected) => {
  expect(classifyFailure(createResponseError({ status, data }))).toBe(expected);
});

it('classifies an error outside a request as unexpected', () => {
  expect(classifyFailure(new Error('disk full'))).toBe('unexpected');
});

it.each([
  [{ 'retry-after': '841' }, 15],
  [{ 'retry-after': '1' }, 1],
  [{}, 1],
])('reads the headers %j as a wait of %d min', (headers, expected) => {
  expect(getRetryAfterMinutes(createResponseError({ headers }))).toBe(expected);
});
