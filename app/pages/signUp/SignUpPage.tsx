// The SignUp page.
import { Screen } from '../components/Screen';
import { StateView } from '../components/StateView';

export function SignUpPage() {
  return (
    <Screen title="SignUp">
      <StateView icon="progress-wrench" title="This screen is not built yet." />
    </Screen>
  );
}
