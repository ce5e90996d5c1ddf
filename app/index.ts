// The entry. The system also starts it with no screen, to deliver an alert or run a background task.
import { registerRootComponent } from 'expo';

import { App } from './App';
import { registerLockScreen } from './pages/alertBanner/registerLockScreen';
import { registerBackgroundHandlers } from './tasks/alerts/background';

registerBackgroundHandlers();
registerLockScreen();
registerRootComponent(App);
