// The Lessons page.
import { Screen } from '../components/Screen';
import { StateView } from '../components/StateView';

export function LessonsPage() {
  return (
    <Screen title="Lessons">
      <StateView icon="progress-wrench" title="This screen is not built yet." />
    </Screen>
  );
}
