// The account task on a real device.
import { deviceName } from '../../services/api/deviceName';
import { api } from '../../services/api/live';
import { network } from '../../services/network/network';
import { secrets } from '../../services/secrets/secrets';
import { sharing } from '../../services/sharing/sharing';
import { liveContext } from '../liveContext';

import { createAccount } from './account';

export const account = createAccount(liveContext, { api, secrets, network, sharing, deviceName });
