/** Calls the buyer API over HTTP. Each call gives `{ status, body, headers }`. */
export function apiClient(url, token) {
  const call = (method) => async (path, body, headers) => {
    const response = await fetch(`${url}/api${path}`, {
      method,
      body: JSON.stringify(body),
      headers: {
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...(token && { authorization: `Bearer ${token}` }),
        ...headers,
      },
    });
    const text = await response.text();
    return {
      status: response.status,
      body: text ? JSON.parse(text) : null,
      headers: response.headers,
    };
  };
  return {
    url,
    token,
    get: (path, headers) => call('GET')(path, undefined, headers),
    post: call('POST'),
    put: call('PUT'),
    delete: call('DELETE'),
    as: (otherToken) => apiClient(url, otherToken),
  };
}
