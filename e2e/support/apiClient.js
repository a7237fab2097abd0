/**
 * A client for arranging data. Each method resolves with the response body, and rejects on an
 * error status with an error that has `status` and `code`.
 */
export function createApiClient(accessToken) {
  async function sendRequest(method, endpoint, body) {
    const response = await fetch(process.env.E2E_API_URL + endpoint, {
      method,
      headers: {
        ...(body && { 'Content-Type': 'application/json' }),
        ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    const isJson = text && response.headers.get('Content-Type')?.includes('json');
    const content = isJson ? JSON.parse(text) : text;
    if (response.ok) return content;

    const error = new Error(`${method} ${endpoint} returned ${response.status}: ${text}`);
    throw Object.assign(error, { status: response.status, code: content.code });
  }

  return {
    get: (endpoint) => sendRequest('GET', endpoint),
    post: (endpoint, body) => sendRequest('POST', endpoint, body),
    put: (endpoint, body) => sendRequest('PUT', endpoint, body),
    patch: (endpoint, body) => sendRequest('PATCH', endpoint, body),
    delete: (endpoint, body) => sendRequest('DELETE', endpoint, body),
  };
}
