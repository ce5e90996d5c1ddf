// The Downloads page.
import { Screen } from '../components/Screen';
import { StateView } from '../components/StateView';

export function DownloadsPage() {
  return (
    <Screen title="Downloads">
      <StateView icon="progress-wrench" title="This screen is not built yet." />
    </Screen>
  );
}
