// Registers what the system runs while the app is closed.
export const registerBackgroundHandlers = (): void => undefined;
