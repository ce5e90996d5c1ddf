// The sync routes.
import type { Subject } from '../subject';

export const syncSubject: Subject = {
  routes() {},
};
