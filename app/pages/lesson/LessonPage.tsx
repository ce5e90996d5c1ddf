// The Lesson page.
import { Screen } from '../components/Screen';
import { StateView } from '../components/StateView';

export function LessonPage() {
  return (
    <Screen title="Lesson">
      <StateView icon="progress-wrench" title="This screen is not built yet." />
    </Screen>
  );
}
