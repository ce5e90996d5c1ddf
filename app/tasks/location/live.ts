// The location tasks, bound to the real phone.
import { api } from '../../services/api/live';
import { locator } from '../../services/location/locator';
import { liveContext } from '../liveContext';

import { followPosition } from './followPosition';
import { keepTimes } from './keepTimes';
import { watchClock } from './watchClock';

const position = followPosition(liveContext, locator);

export const location = {
  start() {
    watchClock(liveContext, api);
    void keepTimes(liveContext);
    void position.start();
  },
  locate: position.locate,
  choose: position.choose,
  /** Any reply carries the server's time. Offline there is none, and nothing to say. */
  checkClock: () => void api.get('/health').catch(() => undefined),
};
