// The app's own Android module, for the few things that the libraries cannot do. Null on iOS.
import { requireOptionalNativeModule } from 'expo';

export interface PrayerAlarm {
  /** Plays wait, vibrate, wait, vibrate as an alarm, which the ringer's Silent mode does not stop. */
  vibrate(waveform: number[]): void;
  stopVibrating(): void;
  canUseFullScreen(): boolean;
  openFullScreenSettings(): void;
  closeAlertScreen(): void;
  /** How far the device is turned anticlockwise from its natural way up, which for a tablet may be sideways. */
  screenQuarterTurns(): number;
}

export const prayerAlarm = requireOptionalNativeModule<PrayerAlarm>('PrayerAlarm');
