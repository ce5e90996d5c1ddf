// The alerts task on this device's real notifications and motor.
import { crashes } from '../../services/crashes/crashes';
import { notifications } from '../../services/notifications/live';
import { phoneZone } from '../../services/notifications/phoneZone';
import { vibrator } from '../../services/vibration/live';
import { liveContext } from '../liveContext';

import { createAlerts } from './alerts';

export const alerts = createAlerts(liveContext, {
  notifications,
  vibrator,
  phoneZone,
  report: (error) => crashes.report(error, 'alerts'),
});
