// The alerts task on this device's real notifications and motor.
import { crashes } from '../../services/crashes/crashes';
import { locator } from '../../services/location/locator';
import { notifications } from '../../services/notifications/live';
import { vibrator } from '../../services/vibration/live';
import { liveContext } from '../liveContext';

import { createAlerts } from './alerts';

export const alerts = createAlerts(liveContext, {
  notifications,
  vibrator,
  phoneZone: () => locator.timeZone() ?? 'unknown',
  report: (error) => crashes.report(error, 'alerts'),
});
