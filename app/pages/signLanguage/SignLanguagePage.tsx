// The SignLanguage page.
import { Screen } from '../components/Screen';
import { StateView } from '../components/StateView';

export function SignLanguagePage() {
  return (
    <Screen title="SignLanguage">
      <StateView icon="progress-wrench" title="This screen is not built yet." />
    </Screen>
  );
}
