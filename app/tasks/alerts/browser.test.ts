// The alerts task on the local notifications that the browser's are built on.
import { expect, it } from 'vitest';

import { HEALTHY } from '@deaf-quran/core/alerts/problems';

import { createLocalNotifications } from '../../services/notifications/local';
import { testContext } from '../../testing/context';

import { createAlerts } from './alerts';

it('sends a test alert while the browser leaves its permission question unanswered', async () => {
  const notifications = createLocalNotifications();
  notifications.readHealth = async () => ({ ...HEALTHY, platform: 'web', permission: 'unasked' });
  notifications.requestPermission = () => new Promise(() => undefined);
  const alerts = createAlerts(testContext(), {
    notifications,
    vibrator: { play: () => undefined, stop: () => undefined },
    phoneZone: () => 'Asia/Riyadh',
    report: (error) => expect.unreachable(String(error)),
  });
  await alerts.start();
  await alerts.sendTest();
  expect(notifications.takeDue(Infinity)).toMatchObject([{ kind: 'test' }]);
});
