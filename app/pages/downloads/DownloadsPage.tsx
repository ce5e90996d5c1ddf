// The Downloads manager: what is on its way, what is on the phone, and the space that it takes.
import { useState } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';

import type { Media } from '@deaf-quran/core/api/content';
import { totalBytes } from '@deaf-quran/core/signs/bundles';
import { isSurahVideo } from '@deaf-quran/core/signs/media';
import { formatBytes } from '@deaf-quran/core/text/format';

import { selectJobs, selectSaved } from '../../store/downloads';
import { selectIsPro } from '../../store/pro';
import { selectUpdates } from '../../store/watchable';
import { commonStrings } from '../../strings/common';
import { downloadStrings } from '../../strings/downloads';
import { downloads } from '../../tasks/downloads/live';
import { COLUMN, SPACE } from '../../theme/metrics';
import { Button } from '../components/Button';
import { Dialog } from '../components/Dialog';
import { Label } from '../components/Label';
import { useLanguage, useNumber, useStrings } from '../components/look';
import { Screen } from '../components/Screen';
import { StateView } from '../components/StateView';
import { useAppSelector } from '../components/useStore';

import { DownloadRow } from './DownloadRow';
import { DownloadSettings } from './DownloadSettings';
import { QueueButtons } from './QueueButtons';
import { useMediaName } from './useDownload';

const idsOf = (all: Media[]) => all.map(({ id }) => id);
/** Surahs in the Quran's order, then lessons in theirs. */
const rankOf = (media: Media) => (isSurahVideo(media) ? media.surah : 1000 + media.order);

export function DownloadsPage() {
  const language = useLanguage();
  const number = useNumber();
  const words = useStrings(downloadStrings);
  const common = useStrings(commonStrings);
  const nameOf = useMediaName();
  const jobs = useAppSelector(selectJobs);
  const saved = useAppSelector(selectSaved);
  const pro = useAppSelector((state) => selectIsPro(state));
  const [asking, setAsking] = useState<Media | 'deleteAll' | 'cancelAll' | null>(null);

  const coming = jobs.map(({ media }) => media);
  const comingIds = idsOf(coming);
  const kept = Object.values(saved).map(({ media }) => media);
  const settled = kept.filter(({ id }) => !comingIds.includes(id)).sort((a, b) => rankOf(a) - rankOf(b));
  const updates = useAppSelector(selectUpdates).filter(({ id }) => !comingIds.includes(id));
  const size = (all: Media[]) => formatBytes(totalBytes(all), language);
  const sections = [
    {
      key: 'coming',
      title: words.onTheWay,
      data: coming,
      buttons: jobs.length > 1 && <QueueButtons jobs={jobs} onCancelAll={() => setAsking('cancelAll')} />,
    },
    {
      key: 'kept',
      title: words.onPhone,
      data: settled,
      buttons: pro && updates.length > 1 && (
        <Button
          kind="outline"
          icon="update"
          label={words.updateAll(size(updates))}
          onPress={() => downloads.enqueue(idsOf(updates))}
        />
      ),
    },
  ].filter(({ data }) => data.length > 0);

  function questionOf(about: NonNullable<typeof asking>) {
    if (about === 'cancelAll') {
      return { title: words.askCancelAll, label: words.cancelAll, act: () => downloads.cancel(comingIds) };
    }
    const all = about === 'deleteAll';
    const doomed = all ? kept : kept.filter(({ id }) => id === about.id);
    return {
      title: all ? words.askDeleteAll : words.askDelete(nameOf(about)),
      text: words.frees(size(doomed)),
      label: common.remove,
      act: () => downloads.remove(idsOf(all ? [...kept, ...coming] : doomed)),
    };
  }
  const question = asking && questionOf(asking);

  return (
    <Screen title={words.title} scroll={false}>
      <SectionList
        sections={sections}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={styles.list}
        ListHeaderComponent={DownloadSettings}
        renderSectionHeader={({ section: { title, data, buttons } }) => (
          <View style={styles.heading}>
            <Label size="heading" level={2}>{`${title} (${number(data.length)})`}</Label>
            {buttons}
          </View>
        )}
        renderItem={({ item }) => (
          <View style={styles.row}>
            <DownloadRow media={item} onDelete={setAsking} />
          </View>
        )}
        ListEmptyComponent={<StateView icon="download-outline" title={words.empty} hint={words.emptyHint} />}
        ListFooterComponent={
          kept.length > 0 ? (
            <Button
              kind="danger"
              icon="delete-outline"
              label={words.deleteAll}
              onPress={() => setAsking('deleteAll')}
              style={styles.deleteAll}
            />
          ) : null
        }
      />
      {question && (
        <Dialog
          visible
          icon="delete-outline"
          title={question.title}
          text={question.text}
          confirm={{
            kind: 'danger',
            icon: 'delete-outline',
            label: question.label,
            onPress() {
              setAsking(null);
              void question.act();
            },
          }}
          onClose={() => setAsking(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { ...COLUMN, flexGrow: 1, padding: SPACE.lg },
  heading: { gap: SPACE.sm, paddingTop: SPACE.lg },
  row: { paddingTop: SPACE.sm },
  deleteAll: { marginTop: SPACE.xl },
});
