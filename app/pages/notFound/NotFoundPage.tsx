// Where a link that names no screen leads.
import { commonStrings } from '../../strings/common';
import { useStrings } from '../components/look';
import { Screen } from '../components/Screen';
import { StateView } from '../components/StateView';
import type { PageProps } from '../routes';

export function NotFoundPage({ navigation }: PageProps<'NotFound'>) {
  const words = useStrings(commonStrings);
  return (
    <Screen title={words.appName}>
      <StateView
        icon="link-off"
        title={words.noSuchPage}
        hint={words.noSuchPageHint}
        action={{
          label: words.goHome,
          icon: 'book-open-variant',
          onPress: () => navigation.popTo('Tabs', { screen: 'Quran' }),
        }}
      />
    </Screen>
  );
}
