// The support subject's routes, settings and part in the data export.
import type { Subject } from '../subject';

export const supportSubject: Subject = {
  routes() {},
};
