// Every subject that the server is made of.
import { accountsSubject } from './accounts/subject';
import { adhkarSubject } from './adhkar/subject';
import { billingSubject } from './billing/subject';
import { contentSubject } from './content/subject';
import { publishingSubject } from './publishing/subject';
import type { Subject } from './subject';
import { supportSubject } from './support/subject';
import { syncSubject } from './sync/subject';

const others: Subject[] = [
  syncSubject,
  billingSubject,
  contentSubject,
  publishingSubject,
  adhkarSubject,
  supportSubject,
];

export const SUBJECTS: Subject[] = [accountsSubject(others), ...others];
