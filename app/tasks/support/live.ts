// The support task, bound to the real services.
import { api } from '../../services/api/live';
import { newId } from '../../services/ids/ids';
import { network } from '../../services/network/network';
import { account } from '../account/live';
import { liveContext } from '../liveContext';
import { sync } from '../sync/live';

import { createSupport } from './support';

export const support = createSupport(liveContext, {
  api,
  network,
  newId,
  currentLogin: account.currentLogin,
  onTouched: sync.onTouched,
});
