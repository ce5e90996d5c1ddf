// The AlertSettings page.
import { Screen } from '../components/Screen';
import { StateView } from '../components/StateView';

export function AlertSettingsPage() {
  return (
    <Screen title="AlertSettings">
      <StateView icon="progress-wrench" title="This screen is not built yet." />
    </Screen>
  );
}
