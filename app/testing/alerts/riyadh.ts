// A phone set up in Riyadh shortly before fajr, and ways to look into it.
import { createPhone, type Phone } from './phone';
import { RIYADH } from './places';
import type { Os } from './system';

/** 03:00 in Riyadh, on a Monday. */
export const START = Date.parse('2027-05-03T00:00:00Z');
export const FAJR = '2027-05-03-fajr';
export const DHUHR = '2027-05-03-dhuhr';

export async function readyPhone(os: Os, ...settings: Parameters<Phone['setUp']>): Promise<Phone> {
  const phone = await createPhone(os, START, RIYADH);
  await phone.setUp(...settings);
  return phone;
}

export const timeOf = (phone: Phone, id: string) => phone.system.stored.get(id)?.trigger.timestamp ?? NaN;
export const seen = (phone: Phone) => phone.system.sightings.map(({ id }) => id);
export const armedPrayers = (phone: Phone) =>
  [...phone.system.stored].filter(([id, { firesAt }]) => firesAt && /^[\d-]+[a-z]+$/.test(id));
