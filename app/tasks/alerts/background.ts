// Registers what the system runs while the app is closed: alert events, and a run now and then.
import { runInBackground } from '../../services/backgroundRun/backgroundRun';
import { crashes } from '../../services/crashes/crashes';

import { alerts } from './live';

export function registerBackgroundHandlers(): void {
  // A background launch draws no screen, so nothing else would turn reports on.
  crashes.start();
  alerts.listen();
  runInBackground('alerts', alerts.reconcile).catch((error: unknown) => crashes.report(error, 'alerts'));
}
