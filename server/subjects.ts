// Every subject that the server is made of.
import { accountsSubject } from './accounts/subject';
import { adhkarSubject } from './adhkar/subject';
import { billingSubject } from './billing/subject';
import { contentSubject } from './content/subject';
import { publishingSubject } from './publishing/subject';
import type { Subject } from './subject';
import { supportSubject } from './support/subject';
import { syncSubject } from './sync/subject';

export const SUBJECTS: Subject[] = [
  accountsSubject,
  syncSubject,
  billingSubject,
  contentSubject,
  publishingSubject,
  adhkarSubject,
  supportSubject,
];
