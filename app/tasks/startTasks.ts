// Starts the work that outlives any screen. One task failing to start never stops another.
import { crashes } from '../services/crashes/crashes';

import { account } from './account/live';
import { adhkar } from './adhkar/live';
import { alerts } from './alerts/live';
import { catalogue } from './catalogue/live';
import { downloads } from './downloads/live';
import { location } from './location/live';
import { purchases } from './purchases/live';
import { support } from './support/live';
import { sync } from './sync/live';

export function startTasks(): void {
  for (const task of [account, purchases, sync, location, alerts, catalogue, downloads, adhkar, support]) {
    (async () => task.start())().catch((error: unknown) => crashes.report(error, 'start'));
  }
}
