// Our server's address, with no trailing slash. A phone build takes it from EXPO_PUBLIC_SERVER_URL.
// The fallback is for development: app.config.ts stops a release build that has no address.
export const serverUrl = (process.env.EXPO_PUBLIC_SERVER_URL || 'http://127.0.0.1:3000').replace(/\/+$/, '');
