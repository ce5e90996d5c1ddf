// The AlertOverlay part.
export const AlertOverlay = () => null;
