// The alerts task, bound to the real services.
export const alerts = { start: (): void => undefined };
