// The vibration motor, as each platform offers it.
import type { Vibration } from '@deaf-quran/core/alerts/patterns';

export interface Vibrator {
  /** Repeats the pattern for up to `durationMs`, once at least, in place of whatever was playing. */
  play(vibration: Vibration, durationMs: number): void;
  stop(): void;
}
