// The billing subject's routes, settings and part in the data export.
import type { Subject } from '../subject';

export const billingSubject: Subject = {
  routes() {},
};
