// The Subscription page.
import { Screen } from '../components/Screen';
import { StateView } from '../components/StateView';

export function SubscriptionPage() {
  return (
    <Screen title="Subscription">
      <StateView icon="progress-wrench" title="This screen is not built yet." />
    </Screen>
  );
}
