// The Player page.
import { Screen } from '../components/Screen';
import { StateView } from '../components/StateView';

export function PlayerPage() {
  return (
    <Screen title="Player">
      <StateView icon="progress-wrench" title="This screen is not built yet." />
    </Screen>
  );
}
