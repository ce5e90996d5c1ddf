// Signs in to the API as the administrator whose password `demo` printed.
import type { APIRequestContext } from '@playwright/test';

import type { RunningServer } from './server';

/** Gives the headers for admin calls. */
export async function signInAsDemoAdmin(server: RunningServer, request: APIRequestContext) {
  const printed = (name: string) => new RegExp(`Admin ${name}: (\\S+)`).exec(server.output())?.[1];
  const data = { email: printed('email'), password: printed('password') };
  const { token } = await (await request.post('/api/auth/signin', { data })).json();
  return { authorization: `Bearer ${token}` };
}
