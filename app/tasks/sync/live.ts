// The sync task on a real device.
import { api } from '../../services/api/live';
import { network } from '../../services/network/network';
import { account } from '../account/live';
import { liveContext } from '../liveContext';

import { createSync } from './sync';

export const sync = createSync(liveContext, { api, network, currentLogin: account.currentLogin });
