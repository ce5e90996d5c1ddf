// The browser's only `import()`. With a second one, Expo would load what they share before the first screen.
export const loadLate = () => import('./late');
