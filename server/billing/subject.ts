// The billing subject's routes, periodic work, settings and part in the data export.
import type { Subject } from '../subject';

import { checkDue, forgetOldNews, pollVoidedOrders } from './checks';
import { billingRoutes } from './routes';
import { DAY_MS, HOUR_MS } from './schedule';
import { billingSettings, openStores } from './settings';
import { entitlementOf, subscriptionsOf } from './standing';

/** Under the job runner's own pace, so that it runs at every turn. */
const CHECK_EVERY_MS = 25_000;

export const billingSubject: Subject = {
  settings: billingSettings,

  routes(api, context) {
    const billing = openStores(context);
    billingRoutes(api, context, billing);

    const { stores, info } = billing;
    if (!stores.apple && !stores.google) return;
    if (!info.termsUrl || !info.privacyUrl) {
      context.log.warn('Set TERMS_URL and PRIVACY_URL: both stores reject a paywall without these links.');
    }
    context.jobs.add('voided orders', HOUR_MS, () => pollVoidedOrders(context, stores));
    context.jobs.add('subscription checks', CHECK_EVERY_MS, () => checkDue(context, stores));
    context.jobs.add('old store news', DAY_MS, () => forgetOldNews(context));
  },

  async exportData(context, userId) {
    const rows = await subscriptionsOf(context, userId);
    return { subscriptions: rows.map((row) => entitlementOf(row, context.now())) };
  },
};
