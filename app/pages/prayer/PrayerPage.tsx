// The Prayer page.
import { Screen } from '../components/Screen';
import { StateView } from '../components/StateView';

export function PrayerPage() {
  return (
    <Screen title="Prayer">
      <StateView icon="progress-wrench" title="This screen is not built yet." />
    </Screen>
  );
}
