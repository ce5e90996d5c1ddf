// The direction in which the top of the screen points.
export interface CompassReading {
  /** Degrees clockwise from magnetic north. */
  magneticHeading: number;
  /** False when the sensor needs calibrating, or is near a magnet. */
  reliable: boolean;
}

export interface Compass {
  /** The listener hears null when there is no sensor. Returns the way to stop. */
  watch(listener: (reading: CompassReading | null) => void): () => void;
  /** Asks to use the sensor, where that takes a tap, as in Safari. Resolves whatever the answer. */
  ask(): Promise<void>;
}
