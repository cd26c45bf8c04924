import axios, { AxiosError } from 'axios';

import { createApiClient } from './apiClient';
import { ApiError, UNEXPECTED_RESPONSE_CODE } from './ApiError';
import { getErrorMessage, getFieldErrorMessages } from './errorMessages';

function createClient(respond = () => ({ status: 200, headers: {} })) {
  const httpAdapter = jest.fn(async (config) => respond(config));
  const api = createApiClient({ apiUrl: 'https://tercet.test', token: 'secret', httpAdapter });
  return { api, getConfig: () => httpAdapter.mock.calls[0][0] };
}

test('a request carries the token', async () => {
  const { api, getConfig } = createClient();

  await api.get('/me');

  expect(getConfig().headers.Authorization).toBe('Bearer secret');
});

test.each([
  ['escapes a path value', { path: { id: 'a/b' } }, '/projects/a%2Fb/items'],
  [
    'repeats an array parameter',
    { path: { id: 'a' }, query: { type: ['task', 'note'] } },
    '/projects/a/items?type=task&type=note',
  ],
])('a URL %s', async (_, options, expectedPath) => {
  const { api, getConfig } = createClient();

  await api.get('/projects/{id}/items', options);

  expect(axios.getUri(getConfig())).toBe(`https://tercet.test/api/v1${expectedPath}`);
});

test('a problem response becomes an ApiError', async () => {
  const response = { status: 429, data: { code: 'rate_limited' }, headers: { 'retry-after': '7' } };
  const { api } = createClient((config) => {
    throw new AxiosError('refused', undefined, config, undefined, response);
  });

  await expect(api.get('/me')).rejects.toMatchObject({
    status: 429,
    code: 'rate_limited',
    retryAfterMs: 7000,
  });
});

test('a captive portal’s page is a network error', async () => {
  const { api } = createClient(() => ({ status: 200, headers: { 'content-type': 'text/html' } }));

  await expect(api.delete('/me')).rejects.toMatchObject({ status: 0, code: 'network_error' });
});

test('an unknown code is explained by its status, never by its technical detail', () => {
  const error = new ApiError({ status: 403, code: 'new_code', detail: 'role must be owner' });

  expect(getErrorMessage(error)).toBe('You don’t have permission to do that.');
});

test.each([401, 404])('a proxy’s %i is explained as an unreachable server', (status) => {
  const error = new ApiError({ status, code: UNEXPECTED_RESPONSE_CODE });

  expect(getErrorMessage(error)).toBe('Can’t reach Tercet. Check your connection and try again.');
});

test('field errors are returned by field', () => {
  const fieldErrors = [{ field: 'nickname', code: 'too_long', detail: '' }];
  const error = new ApiError({ status: 422, code: 'validation_failed', fieldErrors });

  expect(getFieldErrorMessages(error)).toEqual({ nickname: 'This is too long.' });
});

test.each([
  ['email', 'undeliverable', 'Check it for typos'],
  ['timeZone', 'invalid_time_zone', 'Choose a nearby city'],
  ['recurrence', 'no_due_date', 'with a due date'],
  ['checklist', 'too_many', 'up to 200 steps'],
  ['fireAt', 'too_many', 'up to 20 upcoming reminders'],
])('the field error %s.%s names its cause', (field, code, expectedText) => {
  const fieldErrors = [{ field, code, detail: '' }];
  const error = new ApiError({ status: 422, code: 'validation_failed', fieldErrors });

  expect(getErrorMessage(error)).toContain(expectedText);
});
