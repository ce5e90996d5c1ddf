// The Search page.
import { Screen } from '../components/Screen';
import { StateView } from '../components/StateView';

export function SearchPage() {
  return (
    <Screen title="Search">
      <StateView icon="progress-wrench" title="This screen is not built yet." />
    </Screen>
  );
}
