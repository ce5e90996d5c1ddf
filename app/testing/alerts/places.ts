// Places far apart in zone, clock changes and length of day.
import type { Place } from '@deaf-quran/core/places/place';

const city = (en: string, lat: number, lng: number, timeZone: string, country: string): Place => ({
  lat,
  lng,
  timeZone,
  country,
  name: { en, ar: en },
});

export const RIYADH = city('Riyadh', 24.71, 46.68, 'Asia/Riyadh', 'SA');
export const LONDON = city('London', 51.51, -0.13, 'Europe/London', 'GB');
export const JAKARTA = city('Jakarta', -6.21, 106.85, 'Asia/Jakarta', 'ID');
export const LOS_ANGELES = city('Los Angeles', 34.05, -118.24, 'America/Los_Angeles', 'US');
export const TROMSO = city('Tromsø', 69.65, 18.96, 'Europe/Oslo', 'NO');
export const AUCKLAND = city('Auckland', -36.85, 174.76, 'Pacific/Auckland', 'NZ');
