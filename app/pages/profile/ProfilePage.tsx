// The Profile page.
import { Screen } from '../components/Screen';
import { StateView } from '../components/StateView';

export function ProfilePage() {
  return (
    <Screen title="Profile">
      <StateView icon="progress-wrench" title="This screen is not built yet." />
    </Screen>
  );
}
