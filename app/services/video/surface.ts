// A phone's player plays whenever it is told to, and expo-video releases it with its page.
import type { OpenSurface } from './types';

export const openSurface: OpenSurface = (player) => ({
  loadsOnPlay: false,
  async play() {
    player.play();
    return true;
  },
  close: () => undefined,
});
