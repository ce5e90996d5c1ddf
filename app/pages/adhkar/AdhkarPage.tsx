// The Adhkar page.
import { Screen } from '../components/Screen';
import { StateView } from '../components/StateView';

export function AdhkarPage() {
  return (
    <Screen title="Adhkar">
      <StateView icon="progress-wrench" title="This screen is not built yet." />
    </Screen>
  );
}
