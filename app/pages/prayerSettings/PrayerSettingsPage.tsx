// The PrayerSettings page.
import { Screen } from '../components/Screen';
import { StateView } from '../components/StateView';

export function PrayerSettingsPage() {
  return (
    <Screen title="PrayerSettings">
      <StateView icon="progress-wrench" title="This screen is not built yet." />
    </Screen>
  );
}
