// On a phone the system does the page's jobs: the app is installed, and lists and text have these abilities.
import type { HostPage } from './types';

const nothing = () => undefined;

export const hostPage: HostPage = {
  swapsFonts: false,
  describe: nothing,
  keepOffline: nothing,
  nameDialog: nothing,
  holdScroll: () => nothing,
  drawnInViewOnly: {},
  pressAtOnce: {},
  pressOnSpace: {},
  stepOnArrows: () => ({}),
  pressOrHold: (onPress, onLongPress) => ({ onPress, onLongPress }),
  pressOnEnter: () => ({}),
};
