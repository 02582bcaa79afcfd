import { AxiosError } from 'axios';
import { client } from '../src/api/client';

/**
 * Answers the app's calls in memory. Keys look like `GET /cities/search`; a handler gets the request
 * and returns `{ data, status?, headers? }`. Any other call finds no connection.
 */
export function fakeBackend(handlers) {
  client.defaults.adapter = async config => {
    const handler = handlers[`${config.method?.toUpperCase()} ${config.url}`];
    if (!handler) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    const body = config.data && JSON.parse(config.data);
    const response = { status: 200, headers: {}, config, ...(await handler({ ...config, body })) };
    if (response.status >= 400) {
      throw new AxiosError('Refused', AxiosError.ERR_BAD_REQUEST, config, null, response);
    }
    return response;
  };
}

export const disconnectBackend = () => fakeBackend({});
