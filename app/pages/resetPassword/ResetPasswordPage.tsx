// The ResetPassword page.
import { Screen } from '../components/Screen';
import { StateView } from '../components/StateView';

export function ResetPasswordPage() {
  return (
    <Screen title="ResetPassword">
      <StateView icon="progress-wrench" title="This screen is not built yet." />
    </Screen>
  );
}
