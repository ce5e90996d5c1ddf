// The adhkar task, bound to the real services.
export const adhkar = { start: (): void => undefined };
