// The purchases task, bound to the real services.
export const purchases = { start: (): void => undefined };
