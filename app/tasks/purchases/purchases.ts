// Keeps Pro current for as long as the app runs, and retries a paid purchase until it is confirmed.
import { billingCalls } from '../../services/api/billing';
import type { Api } from '../../services/api/client';
import { createBillingService, type Outcome } from '../../services/billing/billingService';
import { createPass } from '../../services/billing/pass';
import type { StoreFronts } from '../../services/billing/storeFront';
import type { Network } from '../../services/network/network';
import type { Secrets } from '../../services/secrets/types';
import { selectSession } from '../../store/library';
import { type Errand, proChanged, selectEntitlement, selectIsPro, selectPro } from '../../store/pro';
import type { TaskContext } from '../context';
import { createRetrier } from '../sync/retrier';

import { createLedger } from './ledger';
import { createSafeCopy } from './safeCopy';
import { createTimekeeper } from './timekeeper';

interface PurchaseServices {
  api: Api;
  secrets: Secrets;
  network: Network;
  fronts: StoreFronts;
  newId(): string;
  /** Hears that the account's entitlement changed on the server. */
  onTouched(listener: () => void): void;
}

/** A payment may yet come of these. A sheet can fail after the store has taken the money. */
const UNSETTLED: Outcome[] = ['confirming', 'pending', 'failed', 'unreachable'];

export function createPurchases(context: TaskContext, services: PurchaseServices) {
  const { store, lifecycle, clock } = context;
  const { api, secrets, network, fronts, newId, onTouched } = services;
  const safeCopy = createSafeCopy(context, secrets);
  const loaded = context.loaded.then(safeCopy.recall);
  const pass = createPass(api, secrets, newId);
  const billing = createBillingService({
    calls: billingCalls(api),
    fronts,
    pass,
    ledger: createLedger(context),
  });

  const retrier = createRetrier(
    async () => {
      await loaded;
      await billing.getEntitlement();
    },
    () => {},
  );
  /** Tells whether the store and the server answered. If not, it tries again by itself. */
  const refresh = () => retrier.runNow().then(() => retrier.failure() === null);
  const timekeeper = createTimekeeper(context, () => lifecycle.isInFront() && retrier.request(0));
  let passLoaded: Promise<unknown> | undefined;
  let underWay: Promise<Outcome> | undefined;

  /** Resolves once the pass goes with requests. If the keychain failed, the next refresh tries it again. */
  const ready = () => (passLoaded ??= pass.load().catch(() => {}));

  /** A second tap joins the first, so it buys once. */
  function alone(work: () => Promise<Outcome>): Promise<Outcome> {
    return (underWay ??= loaded.then(work).then((outcome) => {
      underWay = undefined;
      if (UNSETTLED.includes(outcome)) void refresh();
      return outcome;
    }));
  }

  async function buyFor(errand: Errand | null): Promise<Outcome> {
    // Kept before the sheet opens, since the app may be gone by the time the store answers.
    store.dispatch(proChanged({ errand }));
    const outcome = await billing.purchase();
    if (outcome !== 'asked' && !UNSETTLED.includes(outcome)) store.dispatch(proChanged({ errand: null }));
    return outcome;
  }

  function watch(): void {
    let userId = selectSession(store.getState())?.userId;
    let entitlement = selectEntitlement(store.getState());
    let { time } = selectPro(store.getState());
    store.subscribe(() => {
      const before = { userId, entitlement, time };
      ({ time } = selectPro(store.getState()));
      userId = selectSession(store.getState())?.userId;
      entitlement = selectEntitlement(store.getState());
      if (userId && userId !== before.userId) void refresh();
      if (entitlement !== before.entitlement) timekeeper.keep();
      if (entitlement !== before.entitlement || time !== before.time) safeCopy.save();
    });
    lifecycle.subscribe((inFront) => {
      timekeeper.keep();
      if (inFront) void refresh();
    });
    network.subscribe(({ online }) => online && refresh());
    api.onServerTime(timekeeper.heardServer);
    fronts.subscribe(refresh);
    onTouched(refresh);
    timekeeper.keep();
    void refresh();
  }

  return {
    start(): void {
      void ready();
      void loaded.then(watch);
    },
    stop(): void {
      retrier.stop();
      timekeeper.stop();
    },
    ready,
    getOffer: () => loaded.then(billing.getOffer),
    purchase: (errand: Errand | null = null) => alone(() => buyFor(errand)),
    restore: (move = false) => alone(() => billing.restore(move)),
    /** Silently asks the store and the server again. True when they have just agreed on Pro. */
    recheck: async () => (await refresh()) && selectIsPro(store.getState(), clock.now()),
    refresh,
  };
}
