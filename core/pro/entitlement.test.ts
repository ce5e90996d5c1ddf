// The rule for Pro at its edges, and the trusted time under any tampering with the clock.
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { bestOf, type Entitlement, isPro, NO_ENTITLEMENT } from './entitlement';
import { advanced, fromServer, trustedNow } from './trustedTime';

const END = Date.parse('2028-01-01T00:00:00Z');
const until = (end: number): Entitlement => ({
  ...NO_ENTITLEMENT,
  state: 'active',
  expiresAt: new Date(end).toISOString(),
});

it('is Pro only while the expiry is later than now', () => {
  expect([END - 1, END, END + 1].map((now) => isPro(until(END), now))).toEqual([true, false, false]);
  expect(isPro({ expiresAt: null }, END)).toBe(false);
  expect(isPro({ expiresAt: 'soon' }, END)).toBe(false);
});

it('goes by the subscription that lasts longest, and by any before none', () => {
  const pending: Entitlement = { ...NO_ENTITLEMENT, state: 'pending' };
  expect(bestOf([until(END), null, until(END + 1), pending])).toEqual(until(END + 1));
  expect(bestOf([NO_ENTITLEMENT, pending])).toBe(pending);
  expect(bestOf([])).toBe(NO_ENTITLEMENT);
});

it('never trusts less time than has passed, whatever is done to the date', () => {
  const step = fc.record({ passes: fc.nat(), jump: fc.integer() });
  const property = fc.property(fc.integer(), fc.array(step), (wrongBy, steps) => {
    let [real, device] = [END, END + wrongBy];
    let time = fromServer(real, device);
    expect(trustedNow(time, device)).toBe(real);
    for (const { passes, jump } of steps) {
      real += passes;
      device += passes + jump;
      time = advanced(time, device, time.mark + passes);
      expect(trustedNow(time, device)).toBeGreaterThanOrEqual(real);
    }
  });
  fc.assert(property, { seed: 5 });
});
