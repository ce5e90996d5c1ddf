// The Account page.
import { Screen } from '../components/Screen';
import { StateView } from '../components/StateView';

export function AccountPage() {
  return (
    <Screen title="Account">
      <StateView icon="progress-wrench" title="This screen is not built yet." />
    </Screen>
  );
}
