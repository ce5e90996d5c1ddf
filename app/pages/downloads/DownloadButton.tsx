// The player's download button. It shows the size first, then how the download stands, and opens its controls.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Media } from '@deaf-quran/core/api/content';
import { formatBytes } from '@deaf-quran/core/text/format';

import { selectBytesSoFar } from '../../store/downloads';
import { downloadStrings } from '../../strings/downloads';
import { holdOf } from '../../tasks/downloads/holds';
import { RADIUS, SPACE } from '../../theme/metrics';
import { Dialog } from '../components/Dialog';
import { Icon } from '../components/Icon';
import { Label } from '../components/Label';
import { useInks, useLanguage, useNumber, useStrings } from '../components/look';
import { Tappable } from '../components/Tappable';
import { useAppSelector } from '../components/useStore';

import { DownloadStatus } from './DownloadStatus';
import { STANDING_ICONS, useDownload, useMediaName } from './useDownload';
import { useStartDownloads } from './useStartDownloads';

export function DownloadButton({ media }: { media: Media }) {
  const language = useLanguage();
  const number = useNumber();
  const words = useStrings(downloadStrings);
  const { well } = useInks();
  const name = useMediaName()(media);
  const startDownloads = useStartDownloads();
  const { standing, conditions } = useDownload(media.id);
  const percent = useAppSelector((state) =>
    Math.floor((100 * selectBytesSoFar(state, media.id)) / media.sizeBytes),
  );
  const [open, setOpen] = useState(false);

  function start(): void {
    startDownloads([media.id]);
    // The Paywall must not open beneath the dialog, and a download that waits must say so.
    if (!conditions.pro) setOpen(false);
    else if (holdOf({ media, status: 'queued', bytes: 0 }, conditions)) setOpen(true);
  }

  const detail = !standing
    ? formatBytes(media.sizeBytes, language)
    : standing === 'downloading' && words.percent(number(percent));
  return (
    <>
      <Tappable
        testID="download"
        onPress={standing ? () => setOpen(true) : start}
        style={[styles.button, { backgroundColor: well }]}
      >
        <Icon
          name={standing ? STANDING_ICONS[standing] : conditions.pro ? 'download' : 'download-lock'}
          size={20}
        />
        <View style={styles.words}>
          <Label size="small" bold>
            {standing ? words.states[standing] : words.download}
          </Label>
          {detail && (
            <Label size="small" soft>
              {detail}
            </Label>
          )}
        </View>
      </Tappable>
      <Dialog visible={open} icon="download" title={name} onClose={() => setOpen(false)}>
        {standing ? (
          <DownloadStatus media={media} onStart={start} />
        ) : (
          <Label center>{words.cancelled}</Label>
        )}
      </Dialog>
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    maxWidth: '100%',
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.bar,
  },
  words: { flexShrink: 1 },
});
