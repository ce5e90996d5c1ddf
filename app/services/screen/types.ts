// What a video asks of the screen. Each call gives back the function that undoes it.
export interface DeviceScreen {
  keepAwake(): () => void;
  /** Hides the system's bars, and turns the screen if asked. `onLeft` runs if the system ends it. */
  fill(options: { landscape: boolean; onLeft(): void }): () => void;
}
