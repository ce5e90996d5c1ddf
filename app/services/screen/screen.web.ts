// The browser's screen during a video. Browsers lack or refuse each of these freely, and the video plays on.
import type { DeviceScreen } from './types';

/** Runs `ask`, giving undefined where the browser has no such call or says no. */
const ifAllowed = <Result>(ask: () => Promise<Result>) =>
  Promise.resolve()
    .then(ask)
    .catch(() => undefined);

export const deviceScreen: DeviceScreen = {
  keepAwake() {
    const hold = () => ifAllowed(() => navigator.wakeLock.request('screen'));
    let held = hold();
    // The browser lets go whenever the tab is hidden.
    const holdAgain = () => {
      if (!document.hidden) held = hold();
    };
    document.addEventListener('visibilitychange', holdAgain);
    return () => {
      document.removeEventListener('visibilitychange', holdAgain);
      void ifAllowed(async () => (await held)?.release());
    };
  },

  fill({ landscape, onLeft }) {
    const noticeLeaving = () => {
      if (!document.fullscreenElement) onLeft();
    };
    document.addEventListener('fullscreenchange', noticeLeaving);
    // The whole page and not the video alone, so that the ayah stays in view.
    const entered = ifAllowed(async () => {
      await document.documentElement.requestFullscreen();
      if (landscape) await screen.orientation.lock('landscape');
    });
    return () => {
      document.removeEventListener('fullscreenchange', noticeLeaving);
      void entered.then(() => ifAllowed(() => document.exitFullscreen()));
    };
  },
};
