// The Place page.
import { Screen } from '../components/Screen';
import { StateView } from '../components/StateView';

export function PlacePage() {
  return (
    <Screen title="Place">
      <StateView icon="progress-wrench" title="This screen is not built yet." />
    </Screen>
  );
}
