// The Devices page.
import { Screen } from '../components/Screen';
import { StateView } from '../components/StateView';

export function DevicesPage() {
  return (
    <Screen title="Devices">
      <StateView icon="progress-wrench" title="This screen is not built yet." />
    </Screen>
  );
}
