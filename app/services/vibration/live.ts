// Vibrates a phone: as an alarm on Android, and as a run of plain buzzes on iOS.
import { Vibration } from 'react-native';

import { buzzGapsOf, waveformOf } from '@deaf-quran/core/alerts/patterns';

import { prayerAlarm } from '../notifications/prayerAlarm';

import type { Vibrator } from './types';

export const vibrator: Vibrator = {
  // The whole waveform is handed over, so it ends by itself even if the app's timers are frozen.
  play(vibration, durationMs) {
    const waveform = waveformOf(vibration, durationMs);
    if (prayerAlarm) return prayerAlarm.vibrate(waveform);
    // On iOS, React Native ignores a pattern while another is playing.
    Vibration.cancel();
    Vibration.vibrate(buzzGapsOf(waveform));
  },
  stop: () => (prayerAlarm ? prayerAlarm.stopVibrating() : Vibration.cancel()),
};
