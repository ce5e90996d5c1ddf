// Which adhkar suit the hour, and which day a tap counts toward, by the phone's own clock.
import type { AdhkarCategory } from './dhikr';

const MORNING_FROM_HOUR = 3;
const EVENING_FROM_HOUR = 15;

export function categoryAt(now: number): AdhkarCategory {
  const hour = new Date(now).getHours();
  return hour >= MORNING_FROM_HOUR && hour < EVENING_FROM_HOUR ? 'morning' : 'evening';
}

/** The evening's adhkar and those before sleep run past midnight, so their day ends when the morning starts. */
export function countingDay(category: AdhkarCategory, now: number): string {
  const date = new Date(now);
  if (category !== 'morning' && date.getHours() < MORNING_FROM_HOUR) date.setDate(date.getDate() - 1);
  return `${date.getFullYear()}-${date.getMonth() + 1}-${date.getDate()}`;
}
