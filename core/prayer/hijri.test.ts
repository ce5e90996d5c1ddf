// Hijri dates, on phones with a good Intl, a poor one, or none.
import { afterEach, expect, test, vi } from 'vitest';

import { formatDate, formatHijri } from './dateNames';
import { addDays } from './dates';
import { hijriOf } from './hijri';

afterEach(() => {
  vi.unstubAllGlobals();
  vi.unstubAllEnvs();
});

const DATES = Array.from({ length: 16 * 365 }, (_, days) => addDays('2019-06-01', days));

const withCalendar = (calendar: string) => {
  const Real = Intl.DateTimeFormat;
  return function DateTimeFormat(_locale: string, options: Intl.DateTimeFormatOptions) {
    return new Real(`en-US-u-ca-${calendar}`, options);
  };
};

test('known days', () => {
  expect(hijriOf('2024-03-11')).toEqual({ year: 1445, month: 9, day: 1 });
  expect(hijriOf('2024-06-16')).toEqual({ year: 1445, month: 12, day: 10 });
  expect(hijriOf('2024-03-11', -1)).toEqual({ year: 1445, month: 8, day: 29 });
  expect(hijriOf('2024-03-11', 2)).toEqual({ year: 1445, month: 9, day: 3 });
});

test.each([
  ['has no Intl', undefined],
  ['falls back to the Gregorian calendar', { DateTimeFormat: withCalendar('gregory') }],
  ['falls back to the tabular calendar', { DateTimeFormat: withCalendar('islamic-civil') }],
  ['falls back to the astronomical calendar', { DateTimeFormat: withCalendar('islamic') }],
])(
  'a phone that %s shows the same dates for 16 years, also after flying round the world',
  async (_name, intl) => {
    const expected = DATES.map((date) => hijriOf(date));
    vi.stubGlobal('Intl', intl);
    vi.resetModules();
    const poorPhone = await import('./hijri');
    vi.stubEnv('TZ', 'Pacific/Kiritimati');
    expect(DATES.map((date) => poorPhone.hijriOf(date))).toEqual(expected);
  },
);

test('a clock set far beyond the table does not throw', () => {
  expect(hijriOf('2150-01-01').year).toBeGreaterThan(1570);
});

test('dates in words', () => {
  expect(formatHijri(hijriOf('2024-03-11'), 'ar')).toBe('١ رمضان ١٤٤٥ هـ');
  expect(formatHijri(hijriOf('2024-06-16'), 'en')).toBe('10 Dhu al-Hijjah 1445 AH');
  expect(formatDate('2024-03-11', 'ar')).toBe('الاثنين ١١ مارس ٢٠٢٤');
  expect(formatDate('2024-12-01', 'en')).toBe('Sunday 1 December 2024');
});
