// What this device knows of Pro, kept so that the answer is right offline and on the first paint.
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { BillingInfo } from '@deaf-quran/core/api/billing';
import { bestOf, type Entitlement, isPro } from '@deaf-quran/core/pro/entitlement';
import { trustedNow, type TrustedTime } from '@deaf-quran/core/pro/trustedTime';

interface ProState {
  /** From this device's own purchase. It outlasts signing out. */
  device: Entitlement | null;
  /** From the signed-in account. */
  account: { userId: string; entitlement: Entitlement } | null;
  time: TrustedTime;
  /** A purchase under way: not paid yet, or paid and not yet confirmed by our server. */
  waiting: 'pending' | 'confirming' | null;
  /** The operator's settings, as last heard. */
  info: BillingInfo | null;
}

const initialState: ProState = {
  device: null,
  account: null,
  time: { mark: 0, aheadMs: 0 },
  waiting: null,
  info: null,
};

const entitlementOf = (state: ProState) => bestOf([state.account?.entitlement, state.device]);

export const proSlice = createSlice({
  name: 'pro',
  initialState,
  reducers: {
    proChanged: (state, { payload }: PayloadAction<Partial<ProState>>) => {
      Object.assign(state, payload);
    },
  },
  selectors: {
    selectPro: (state) => state,
    selectEntitlement: entitlementOf,
    // Reads the clock itself, since no task has run by the first paint. The purchases task
    // changes the store at expiry, so that open screens ask again.
    selectIsPro: (state, deviceNow: number = Date.now()) =>
      isPro(entitlementOf(state), trustedNow(state.time, deviceNow)),
  },
});

export const { proChanged } = proSlice.actions;
export const { selectPro, selectEntitlement, selectIsPro } = proSlice.selectors;
