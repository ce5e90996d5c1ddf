// Signs an administrator in and out.
import { session } from '../state/session';

import { queryClient, request } from './http';

export interface Credentials {
  email: string;
  password: string;
}

const endSession = (token: string | null) =>
  // The token is forgotten here whether or not the server hears of it.
  request('POST', '/auth/signout', undefined, token).catch(() => undefined);

/** Rejects with a 403 for an account that is not an administrator's. */
export async function signIn(credentials: Credentials): Promise<void> {
  const { token } = await request<{ token: string }>('POST', '/auth/signin', credentials);
  try {
    await request('GET', '/admin/media', undefined, token);
  } catch (error) {
    await endSession(token);
    throw error;
  }
  session.set({ token, expired: false });
  await queryClient.invalidateQueries();
}

export async function signOut(): Promise<void> {
  const { token } = session.get();
  session.set({ token: null, expired: false });
  queryClient.clear();
  await endSession(token);
}
