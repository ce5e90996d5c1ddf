// A browser has no lock screen to draw on.
export const registerLockScreen = (): void => undefined;
