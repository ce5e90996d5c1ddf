// The Qibla page.
import { Screen } from '../components/Screen';
import { StateView } from '../components/StateView';

export function QiblaPage() {
  return (
    <Screen title="Qibla">
      <StateView icon="progress-wrench" title="This screen is not built yet." />
    </Screen>
  );
}
