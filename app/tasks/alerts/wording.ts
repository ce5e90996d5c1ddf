// Puts an alert into the user's words: the prayer, its time and the place.
import type { Alert, WordedAlert } from '@deaf-quran/core/alerts/alert';
import { PATTERN_NAMES } from '@deaf-quran/core/alerts/patterns';
import { placeName } from '@deaf-quran/core/places/place';
import { formatDay } from '@deaf-quran/core/prayer/dateNames';
import { formatClock, localDateOf } from '@deaf-quran/core/prayer/localTime';
import { PRAYER_NAMES } from '@deaf-quran/core/prayer/prayers';
import type { PrayerSetup } from '@deaf-quran/core/prayer/setup';
import type { Language } from '@deaf-quran/core/text/language';

import type { SystemWords } from '../../services/notifications/types';
import { alertMessages } from '../../strings/alertMessages';
import { PRAYER_COLOURS } from '../../theme/prayerColours';

function textOf(alert: Alert, setup: PrayerSetup | null, language: Language) {
  const words = alertMessages[language];
  if (alert.kind === 'closing') return { title: words.closing, body: words.closingBody };
  // Only a test is ever planned without a place.
  if (alert.kind === 'test' || !setup) return { title: words.test, body: words.testBody };
  const name = PRAYER_NAMES[language][alert.prayer];
  const time = formatClock(alert.prayerAt, setup, language);
  const title =
    alert.kind === 'prayer' || alert.kind === 'before'
      ? words[alert.kind](name, time)
      : words[alert.kind](time);
  const day = formatDay(localDateOf(alert.prayerAt, setup.place), language);
  return { title, body: words.joined(placeName(setup.place, language), day) };
}

export function wordAlert(alert: Alert, setup: PrayerSetup | null, language: Language): WordedAlert {
  return { ...alert, ...textOf(alert, setup, language), colour: PRAYER_COLOURS[alert.prayer].deep };
}

export function systemWords(language: Language): SystemWords {
  const { dismiss, snooze, channel, patterns } = alertMessages[language];
  const channels = { ...patterns };
  for (const name of PATTERN_NAMES) channels[name] = channel(patterns[name]);
  return { dismiss, snooze, channels };
}
