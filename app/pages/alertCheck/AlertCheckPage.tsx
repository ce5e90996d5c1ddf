// The AlertCheck page.
import { Screen } from '../components/Screen';
import { StateView } from '../components/StateView';

export function AlertCheckPage() {
  return (
    <Screen title="AlertCheck">
      <StateView icon="progress-wrench" title="This screen is not built yet." />
    </Screen>
  );
}
