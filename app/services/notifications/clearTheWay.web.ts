// Removes what would cover the banner: in a browser, a video that fills the screen.
export function clearTheWay(): void {
  if (document.fullscreenElement) document.exitFullscreen().catch(() => undefined);
}
