// The SignIn page.
import { Screen } from '../components/Screen';
import { StateView } from '../components/StateView';

export function SignInPage() {
  return (
    <Screen title="SignIn">
      <StateView icon="progress-wrench" title="This screen is not built yet." />
    </Screen>
  );
}
