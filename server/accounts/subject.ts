// The account routes.
import type { Subject } from '../subject';

export const accountsSubject: Subject = {
  routes() {},
};
