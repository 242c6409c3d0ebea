/** Calls the API with one token or key, or none. Each call gives `{ status, headers, body }`. */
export function apiCaller(baseUrl, bearer) {
  async function call(method, path, body, headers) {
    const isRaw = typeof body === 'string' || Buffer.isBuffer(body);
    const response = await fetch(baseUrl + path, {
      method,
      headers: {
        'Content-Type': 'application/json',
        ...(bearer && { Authorization: `Bearer ${bearer}` }),
        ...headers,
      },
      body: isRaw ? body : JSON.stringify(body),
    });
    return { status: response.status, headers: response.headers, body: await response.json() };
  }

  return {
    call,
    get: (path, query) => call('GET', query ? `${path}?${new URLSearchParams(query)}` : path),
    post: (path, body, headers) => call('POST', path, body, headers),
    delete: (path) => call('DELETE', path),
  };
}

/** The body of an answer that must be a success. */
export async function ok(answer) {
  const { status, body } = await answer;
  if (status >= 300) throw new Error(`Expected a success, and got ${JSON.stringify(body)}`);
  return body;
}

/** An answer as "409 key_name_taken", or as "200" where it is no error. */
export async function outcome(answer) {
  const { status, body } = await answer;
  return status < 400 ? String(status) : `${status} ${body.name}`;
}
