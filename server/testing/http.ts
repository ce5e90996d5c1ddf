// Calls the API of a listening server over a real connection.
interface Call {
  token?: string;
  body?: unknown;
  signal?: AbortSignal;
}

export async function callAt(
  origin: string,
  method: string,
  path: string,
  { token, body, signal }: Call = {},
) {
  const response = await fetch(origin + path, {
    method,
    signal,
    body: JSON.stringify(body),
    headers: { 'content-type': 'application/json', ...(token && { authorization: `Bearer ${token}` }) },
  });
  return { status: response.status, body: await response.json() };
}

export const CREDENTIALS = { email: 'maryam@example.org', password: 'a long test password' };

/** Gives the token. */
export async function signUpAt(origin: string, email = CREDENTIALS.email): Promise<string> {
  const body = { ...CREDENTIALS, email, displayName: 'Maryam' };
  return (await callAt(origin, 'POST', '/api/auth/signup', { body })).body.token;
}

export const signInAt = (origin: string, credentials: Partial<typeof CREDENTIALS> = {}) =>
  callAt(origin, 'POST', '/api/auth/signin', { body: { ...CREDENTIALS, ...credentials } });
