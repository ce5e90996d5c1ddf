// The Welcome page.
import { Screen } from '../components/Screen';
import { StateView } from '../components/StateView';

export function WelcomePage() {
  return (
    <Screen title="Welcome">
      <StateView icon="progress-wrench" title="This screen is not built yet." />
    </Screen>
  );
}
