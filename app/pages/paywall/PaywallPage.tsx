// The Paywall page.
import { Screen } from '../components/Screen';
import { StateView } from '../components/StateView';

export function PaywallPage() {
  return (
    <Screen title="Paywall">
      <StateView icon="progress-wrench" title="This screen is not built yet." />
    </Screen>
  );
}
