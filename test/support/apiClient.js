/**
 * Calls the API at `url` as the holder of `token`, or as a guest.
 * Each method takes `(path, body?)` and gives `{status, headers, body}`.
 */
export const apiClient = (url, token) => {
  const send = method => async (path, body) => {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(`${url}/api${path}`, {
      method,
      redirect: 'manual',
      headers: {
        ...(token && {authorization: `Bearer ${token}`}),
        ...(isJson && {'content-type': 'application/json'}),
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const text = await response.text();
    const {status, headers} = response;
    return {status, headers, body: text ? JSON.parse(text) : null};
  };
  return {
    get: send('GET'),
    post: send('POST'),
    put: send('PUT'),
    patch: send('PATCH'),
    delete: send('DELETE'),
  };
};
