// The head of the Downloads page: the space used, the Wi-Fi switch, and the ways to download many at once.
import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatBytes } from '@deaf-quran/core/text/format';

import { selectCatalogueKnown } from '../../store/catalogue';
import { selectBytesUsed, selectSaved, wifiOnlyChanged } from '../../store/downloads';
import { downloadStrings } from '../../strings/downloads';
import { downloads } from '../../tasks/downloads/live';
import { SPACE } from '../../theme/metrics';
import { Caption } from '../components/Caption';
import { Card } from '../components/Card';
import { LinkRow } from '../components/LinkRow';
import { useLanguage, useStrings } from '../components/look';
import { SettingCard } from '../components/SettingCard';
import { Pending } from '../components/StateView';
import { ToggleRow } from '../components/Toggle';
import { useAppDispatch, useAppSelector } from '../components/useStore';
import { useCatalogue } from '../player/useCatalogue';

import { BundleDialog } from './BundleDialog';
import { useConditions } from './useDownload';

export function DownloadSettings() {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const language = useLanguage();
  const words = useStrings(downloadStrings);
  const catalogue = useCatalogue();
  const known = useAppSelector(selectCatalogueKnown);
  const { pro, wifiOnly } = useConditions();
  const usedBytes = useAppSelector(selectBytesUsed);
  const savedCount = useAppSelector((state) => Object.keys(selectSaved(state)).length);
  const { data: freeBytes } = useQuery({
    queryKey: ['freeBytes'],
    queryFn: downloads.freeBytes,
    refetchInterval: 2000,
  });
  const [bundle, setBundle] = useState<'juz' | 'everything' | null>(null);
  return (
    <View style={styles.head}>
      {!pro && (
        <Caption
          kind="warning"
          icon="lock"
          text={savedCount > 0 ? words.lapsed : words.proOnly}
          hint={savedCount > 0 ? words.lapsedHint : undefined}
          action={{ label: words.getPro, icon: 'crown', onPress: () => navigation.navigate('Paywall', { want: 'download' }) }}
        />
      )}
      <SettingCard
        testID="space-used"
        icon="harddisk"
        title={words.used}
        hint={freeBytes !== undefined && Number.isFinite(freeBytes) ? words.free(formatBytes(freeBytes, language)) : undefined}
        value={formatBytes(usedBytes, language)}
      >
        <ToggleRow
          icon="wifi"
          title={words.wifiOnly}
          hint={words.wifiOnlyHint}
          value={wifiOnly}
          onChange={(value) => dispatch(wifiOnlyChanged(value))}
        />
      </SettingCard>
      {known ? (
        <Card>
          <LinkRow icon="book-open-variant" title={words.aJuz} onPress={() => setBundle('juz')} />
          <LinkRow
            icon="download-multiple"
            title={words.everything}
            hint={words.everythingHint}
            onPress={() => setBundle('everything')}
          />
        </Card>
      ) : (
        <Pending {...catalogue} />
      )}
      {bundle && <BundleDialog of={bundle} freeBytes={freeBytes} onClose={() => setBundle(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({ head: { gap: SPACE.md } });
