// The Favorites page.
import { Screen } from '../components/Screen';
import { StateView } from '../components/StateView';

export function FavoritesPage() {
  return (
    <Screen title="Favorites">
      <StateView icon="progress-wrench" title="This screen is not built yet." />
    </Screen>
  );
}
