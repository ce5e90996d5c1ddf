// A browser gives no name. The server makes one from its User-Agent.
export const deviceName: string | undefined = undefined;
