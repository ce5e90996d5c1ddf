// The HTTP client and the query cache that every page shares.
import { QueryClient } from '@tanstack/react-query';
import axios, { type AxiosError } from 'axios';

import { bearer, session } from '../state/session';

import { isPassing, Refusal } from './refusal';

const client = axios.create({ baseURL: '/api', timeout: 45_000 });

/** Sends the sign-in form back when the server no longer knows the token. */
export function noteRefusedToken(status: number, token: string | null): void {
  if (status === 401 && token && token === session.get().token) session.set({ token: null, expired: true });
}

export async function request<Answer = void>(
  method: 'GET' | 'POST' | 'PUT' | 'DELETE',
  url: string,
  data?: unknown,
  token = session.get().token,
): Promise<Answer> {
  // Without a body, axios would still name a form content type, which the server refuses.
  const headers = {
    Authorization: token && bearer(token),
    'Content-Type': data ? 'application/json' : false,
  };
  try {
    return (await client.request<Answer>({ method, url, data, headers })).data;
  } catch (error) {
    const { response } = error as AxiosError<{ code?: string } | undefined>;
    noteRefusedToken(response?.status ?? 0, token);
    throw new Refusal(response?.status ?? 0, response?.data?.code);
  }
}

export const queryClient = new QueryClient({
  defaultOptions: {
    // Offline, a request fails with a message, where it would otherwise wait unexplained.
    queries: {
      networkMode: 'always',
      refetchOnReconnect: true,
      retry: (count, error) => count < 2 && isPassing(error),
    },
    mutations: { networkMode: 'always' },
  },
});
