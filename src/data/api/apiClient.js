import axios from 'axios';
import { ApiError } from './ApiError';

const REQUEST_TIMEOUT_MS = 20_000;

/**
 * @typedef {ReturnType<typeof createMethods>} ApiClient
 *   Takes axios's arguments, resolves to the response body and rejects with an `ApiError`.
 */
function createMethods(request) {
  return {
    request,
    get: (url, config) => request({ ...config, method: 'GET', url }),
    delete: (url, config) => request({ ...config, method: 'DELETE', url }),
    post: (url, data, config) => request({ ...config, method: 'POST', url, data }),
    put: (url, data, config) => request({ ...config, method: 'PUT', url, data }),
    patch: (url, data, config) => request({ ...config, method: 'PATCH', url, data }),
  };
}

/** @returns {ApiClient} A client for the endpoints that need no access token. */
export function createPublicApi(apiUrl) {
  const http = axios.create({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS });
  return createMethods(async (config) => {
    try {
      const response = await http.request(config);
      return response.data;
    } catch (error) {
      throw axios.isAxiosError(error) ? ApiError.fromAxiosError(error) : error;
    }
  });
}

/**
 * A client that acts as one user. It is bound to that user's `tokens`, so a request that outlives
 * a sign-out is never sent with the next user's token.
 *
 * @returns {ApiClient}
 */
export function createAccountApi(publicApi, tokens) {
  function sendWithToken(config, accessToken) {
    const headers = { ...config.headers, Authorization: `Bearer ${accessToken}` };
    return publicApi.request({ ...config, headers });
  }

  return createMethods(async (config) => {
    const accessToken = tokens.getAccessToken();
    try {
      return await sendWithToken(config, accessToken);
    } catch (error) {
      if (error.code !== 'unauthorized') throw error;
      return sendWithToken(config, await tokens.replaceAccessToken(accessToken));
    }
  });
}
