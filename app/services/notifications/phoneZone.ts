// The phone's time zone, asked of the system each time, since it changes while the app runs.
import { getCalendars } from 'expo-localization';

export const phoneZone = (): string => getCalendars()[0].timeZone ?? 'unknown';
