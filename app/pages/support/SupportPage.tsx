// The Support page.
import { Screen } from '../components/Screen';
import { StateView } from '../components/StateView';

export function SupportPage() {
  return (
    <Screen title="Support">
      <StateView icon="progress-wrench" title="This screen is not built yet." />
    </Screen>
  );
}
