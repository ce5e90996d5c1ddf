// BillingService: buying, restoring and refreshing Pro, over whichever store this device has.
import type { BillingInfo, Standing } from '@deaf-quran/core/api/billing';
import { type Entitlement, NO_ENTITLEMENT } from '@deaf-quran/core/pro/entitlement';

import type { billingCalls } from '../api/billing';
import { ApiError } from '../api/error';

import { type Confirmation, createConfirmer, type Ledger } from './confirmer';
import type { Pass } from './pass';
import {
  type Offer,
  StoreError,
  type StoreFailure,
  type StoreFront,
  type StoreFronts,
  type StorePurchase,
} from './storeFront';

export type Outcome =
  | Exclude<StoreFailure, 'owned'>
  | 'subscribed'
  | 'restored'
  | 'pending'
  /** The store took the payment, and our server has not confirmed it yet. */
  | 'confirming'
  /** The store handed back an old purchase that has ended. Buying again now works. */
  | 'stale'
  | 'refused'
  | 'nothingToRestore'
  | 'offline';

export interface BillingService {
  /** Rejects when there is nothing to buy here just now; `outcomeOf` says why. */
  getOffer(): Promise<Offer>;
  purchase(): Promise<Outcome>;
  /** `move` takes the subscription from another account, once the user has confirmed that. */
  restore(move?: boolean): Promise<Outcome>;
  /** Confirms whatever the store holds that is new, then asks the server. Rejects when it should be retried. */
  getEntitlement(): Promise<Entitlement>;
}

interface Parts {
  calls: ReturnType<typeof billingCalls>;
  fronts: StoreFronts;
  pass: Pass;
  ledger: Ledger;
}

const GUEST: Standing = { ...NO_ENTITLEMENT, device: null, account: null, heldElsewhere: false };

export function outcomeOf(error: unknown): Outcome {
  if (error instanceof StoreError && error.reason !== 'owned') return error.reason;
  return error instanceof ApiError ? 'offline' : 'failed';
}

const givesPro = (confirmation: Confirmation) => confirmation !== 'refused' && confirmation.purchase.pro;

export function createBillingService({ calls, fronts, pass, ledger }: Parts): BillingService {
  const { confirmAll, isNew } = createConfirmer(calls, pass, ledger);
  let infoIsFresh = false;
  let lastTurn: Promise<unknown> = Promise.resolve();

  /** One exchange with the server at a time, so that an older answer never lands on a newer one. */
  function inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
    const result = lastTurn.then(work);
    lastTurn = result.catch(() => {});
    return result;
  }

  async function fetchInfo(): Promise<BillingInfo> {
    const info = await calls.info();
    ledger.note({ info });
    infoIsFresh = true;
    return info;
  }

  async function frontFor(info = ledger.read().info): Promise<StoreFront> {
    const front = fronts.choose(info ?? (await fetchInfo()));
    if (typeof front === 'string') throw new StoreError(front);
    return front;
  }

  /** Confirms the chosen purchases among those that the store holds. */
  async function settle(front: StoreFront, held: StorePurchase[], chosen = held, move = false) {
    const confirmations = await confirmAll(front, chosen, move);
    ledger.note({ waiting: held.some(({ pending }) => pending) ? 'pending' : null });
    return confirmations;
  }

  async function restoreFrom(front: StoreFront, move: boolean): Promise<Outcome> {
    const held = await front.list();
    const confirmations = await settle(front, held, held, move);
    if (confirmations.some(givesPro)) return 'restored';
    // It may have been bought on a phone of the other kind, under this account.
    if ((await refresh()).pro) return 'restored';
    if (held.some(({ pending }) => pending)) return 'pending';
    return confirmations.includes('refused') ? 'refused' : 'nothingToRestore';
  }

  async function buy(): Promise<Outcome> {
    const front = await frontFor();
    // Nobody pays twice: an earlier payment is confirmed first.
    const earlier = await inTurn(async () => {
      const held = await front.list();
      return settle(front, held, held.filter(isNew));
    });
    if (earlier.some(givesPro)) return 'subscribed';

    let bought: StorePurchase[];
    try {
      bought = await front.buy(await pass.installId());
    } catch (error) {
      if (error instanceof StoreError && error.reason === 'owned')
        return inTurn(() => restoreFrom(front, false));
      throw error;
    }
    if (bought.length === 0) return 'failed';
    if (bought.every(({ pending }) => pending)) {
      ledger.note({ waiting: 'pending' });
      return 'pending';
    }
    ledger.note({ waiting: 'confirming' });
    const confirmations = await inTurn(() => settle(front, bought));
    if (confirmations.some(givesPro)) return 'subscribed';
    return confirmations.includes('refused') ? 'refused' : 'stale';
  }

  /** What the store holds. Null when it could not say, which is not the same as nothing. */
  async function holdings(): Promise<{ front?: StoreFront; held: StorePurchase[] } | null> {
    try {
      const front = await frontFor();
      return { front, held: await front.list() };
    } catch (error) {
      if (!(error instanceof StoreError)) throw error;
      return error.reason === 'unreachable' || error.reason === 'failed' ? null : { held: [] };
    }
  }

  async function refresh(): Promise<Entitlement> {
    // The saved settings serve while the server is away.
    if (!infoIsFresh && ledger.read().info) await fetchInfo().catch(() => {});
    const found = await holdings();
    const { front, held = [] } = found ?? {};
    if (found && !front) ledger.note({ waiting: null });

    // A purchase that is stuck must not keep back the account's own Pro, or news of a refund.
    let failure: unknown;
    const later = (error: unknown): Confirmation[] => {
      failure = error;
      return [];
    };
    const fresh = held.filter(isNew);
    if (front) await settle(front, held, fresh).catch(later);

    const { userId, device, waiting } = ledger.read();
    let standing = (await pass.load()) || userId ? await calls.entitlement() : GUEST;
    if (!found && (waiting || (device?.pro && !standing.device))) later(new StoreError('unreachable'));

    // The server may have dropped our pass, or this is a new phone: the receipt gets another.
    const current = held.filter((purchase) => !purchase.pending && !fresh.includes(purchase));
    for (const again of front && !standing.device?.pro ? await confirmAll(front, current).catch(later) : []) {
      if (again !== 'refused') standing = again.entitlement;
    }

    // An unknown pass ends nothing until the receipt has had its say.
    ledger.record(
      { ...standing, device: standing.device ?? (failure ? ledger.read().device : null) },
      userId,
    );
    if (failure) throw failure;
    return standing;
  }

  const toOutcome = (error: unknown) =>
    ledger.read().waiting === 'confirming' ? 'confirming' : outcomeOf(error);

  return {
    async getOffer() {
      // Asked afresh, so that nobody is led to pay while our server is down.
      const front = await frontFor(await fetchInfo());
      return { store: front.name, price: await front.getPrice() };
    },
    purchase: () => buy().catch(toOutcome),
    async restore(move = false) {
      try {
        const front = await frontFor();
        if (!move) await front.sync();
        return await inTurn(() => restoreFrom(front, move));
      } catch (error) {
        return toOutcome(error);
      }
    },
    getEntitlement: () => inTurn(refresh),
  };
}
