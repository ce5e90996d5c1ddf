// The DeleteAccount page.
import { Screen } from '../components/Screen';
import { StateView } from '../components/StateView';

export function DeleteAccountPage() {
  return (
    <Screen title="DeleteAccount">
      <StateView icon="progress-wrench" title="This screen is not built yet." />
    </Screen>
  );
}
