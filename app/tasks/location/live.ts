// The location task, bound to the real services.
export const location = { start: (): void => undefined };
