import { AxiosError } from 'axios';
import { setSession, useSessionStore } from '../../store/sessionStore';
import { refreshCurrentUser, storeSavedUser } from '../account';
import { apiClient, configureApiClient } from './client';

const USER = { id: 'user-id', name: 'Amara Okafor' };

/** `getResponse(body)` returns `{ status, data }`. */
function setServer(getResponse) {
  apiClient.defaults.adapter = async (config) => {
    const response = {
      config,
      headers: {},
      ...(await getResponse(config.data && JSON.parse(config.data))),
    };
    if (response.status >= 400) {
      throw new AxiosError('request failed', undefined, config, undefined, response);
    }
    return response;
  };
}

/** Echoes a request body, unless it has `fieldName`. */
function rejectUnknownField(fieldName) {
  const fields = [{ name: fieldName, rule: 'additionalProperties' }];
  setServer((body) =>
    fieldName in body
      ? { status: 400, data: { code: 'validation_failed', fields } }
      : { status: 200, data: body },
  );
}

beforeEach(() => {
  configureApiClient({ checkConnection: jest.fn() });
  setSession({ token: 'token', user: USER });
});

test('a request is sent again without a field that a version 1 server rejects', async () => {
  rejectUnknownField('expectedVersion');

  const response = await apiClient.patch('/replies/id', { body: 'Text', expectedVersion: 1 });

  expect(response).toEqual({ body: 'Text' });
});

test('a request with any other unknown field fails', async () => {
  rejectUnknownField('unknownField');

  await expect(apiClient.patch('/replies/id', { unknownField: 'Text' })).rejects.toHaveProperty(
    'code',
    'validation_failed',
  );
});

test.each(['<html></html>', '', 'null'])(
  'a 200 response with the body "%s" is a network error',
  async (data) => {
    setServer(() => ({ status: 200, data }));

    await expect(apiClient.get('/queries')).rejects.toHaveProperty('code', 'network_error');
  },
);

test('a refresh in flight does not replace the user that a write returned', async () => {
  setServer(() => {
    storeSavedUser({ ...USER, name: 'Amara Bello' });
    return { status: 200, data: USER };
  });

  await refreshCurrentUser();

  expect(useSessionStore.getState().user.name).toBe('Amara Bello');
});
