// The phone's screen during a video or a download. A refusal, as on a tablet that cannot be locked, changes nothing.
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { lockAsync, OrientationLock, unlockAsync } from 'expo-screen-orientation';
import { StatusBar } from 'react-native';

import type { DeviceScreen } from './types';

const ignore = () => undefined;
let holds = 0;

export const deviceScreen: DeviceScreen = {
  keepAwake() {
    // A tag for each hold, so that a player that is leaving does not release the next one's.
    const tag = `hold-${++holds}`;
    const held = activateKeepAwakeAsync(tag);
    held.catch(ignore);
    return () => void held.then(() => deactivateKeepAwake(tag)).catch(ignore);
  },

  fill({ landscape }) {
    StatusBar.setHidden(true, 'fade');
    if (landscape) lockAsync(OrientationLock.LANDSCAPE).catch(ignore);
    return () => {
      StatusBar.setHidden(false, 'fade');
      if (landscape) unlockAsync().catch(ignore);
    };
  },
};
