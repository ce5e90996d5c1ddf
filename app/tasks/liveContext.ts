// The context that tasks run in on a real device.
import { clock } from '../services/clock/clock';
import { lifecycle } from '../services/lifecycle/lifecycle';
import { flush, loaded, store } from '../store/live';

import type { TaskContext } from './context';

export const liveContext: TaskContext = { store, loaded, flush, clock, lifecycle };
