// The adhkar task, bound to the real services.
import { api, queryClient } from '../../services/api/live';
import { network } from '../../services/network/network';
import { liveContext } from '../liveContext';

import { createAdhkar } from './adhkar';

export const adhkar = createAdhkar(liveContext, { api, queryClient, network });
