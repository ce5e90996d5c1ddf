// The phone's position, with while-in-use permission only.
import type { Point } from '@deaf-quran/core/places/place';

export type LocationResult = Point | 'refused' | 'unavailable';

export interface Locator {
  /** Never shows a prompt. */
  isAllowed(): Promise<boolean>;
  /** With `ask`, the system may show its prompts. Never rejects. */
  locate(options: { ask: boolean }): Promise<LocationResult>;
  /** Call it only once allowed. Returns the way to stop. */
  watch(listener: (point: Point) => void): () => void;
  /** The phone's own IANA zone, asked of the system each time, since it changes while the app runs. */
  timeZone(): string | undefined;
  /** Opens the place where a refusal is taken back. A browser has none. */
  openSettings?: () => void;
}

export const LOCATE_TIMEOUT_MS = 15_000;
export const MAX_FIX_AGE_MS = 10 * 60_000;

export const pointOf = ({ coords }: { coords: { latitude: number; longitude: number } }): Point => ({
  lat: coords.latitude,
  lng: coords.longitude,
});
