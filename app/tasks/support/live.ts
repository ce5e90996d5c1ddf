// The support task, bound to the real services.
export const support = { start: (): void => undefined };
