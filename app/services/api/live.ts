// The app's own connection to its server.
import { createApi } from './client';
import { createQueryClient } from './queryClient';
import { serverUrl } from './serverUrl';

export const api = createApi(serverUrl);
export const queryClient = createQueryClient();
