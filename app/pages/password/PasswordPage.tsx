// The Password page.
import { Screen } from '../components/Screen';
import { StateView } from '../components/StateView';

export function PasswordPage() {
  return (
    <Screen title="Password">
      <StateView icon="progress-wrench" title="This screen is not built yet." />
    </Screen>
  );
}
