// One download's caption and progress, with the buttons that make sense for it now.
import { StyleSheet, View } from 'react-native';

import type { Media } from '@deaf-quran/core/api/content';
import { formatBytes } from '@deaf-quran/core/text/format';

import { selectBytesSoFar } from '../../store/downloads';
import { commonStrings } from '../../strings/common';
import { downloadStrings } from '../../strings/downloads';
import { downloads } from '../../tasks/downloads/live';
import { SPACE } from '../../theme/metrics';
import { Button, type ButtonProps } from '../components/Button';
import { Caption } from '../components/Caption';
import { Icon } from '../components/Icon';
import { IconButton } from '../components/IconButton';
import { Label } from '../components/Label';
import { useLanguage, useStrings } from '../components/look';
import { ProgressBar } from '../components/ProgressBar';
import { Row } from '../components/Row';
import { useAppSelector } from '../components/useStore';

import { type Download, type Standing, STANDING_ICONS, useMediaName } from './useDownload';

interface DownloadStatusProps extends Download {
  media: Media;
  /** Starts, resumes or retries it, or opens the Paywall. */
  onStart(): void;
}

export function DownloadStatus({ media, standing, job, saved, update, pro, onStart }: DownloadStatusProps) {
  const { id } = media;
  const language = useLanguage();
  const words = useStrings(downloadStrings);
  const common = useStrings(commonStrings);
  const name = useMediaName()(media);
  const bytes = useAppSelector((state) => selectBytesSoFar(state, id));
  if (!standing) return null;

  const size = (amount: number) => formatBytes(amount, language);
  const whole = (job?.media ?? update ?? media).sizeBytes;
  const retry: ButtonProps = pro
    ? { label: common.retry, icon: 'refresh', onPress: onStart }
    : { label: words.getPro, icon: 'crown', onPress: onStart };
  const offers: Partial<Record<Standing, ButtonProps>> = {
    outdated: { label: words.update(size(whole)), icon: 'download', onPress: onStart },
    wifi: {
      label: words.downloadNow(size(whole - bytes)),
      icon: 'download',
      onPress: () => downloads.downloadNow([id]),
    },
    pro: retry,
    locked: retry,
  };
  const failed = job?.status === 'failed';
  const offer = failed && standing !== 'withdrawn' ? retry : offers[standing];
  const cancel = job && (
    <IconButton
      icon="close"
      label={words.named(words.cancel, name)}
      onPress={() => void downloads.cancel([id])}
    />
  );

  return (
    <View style={styles.status}>
      <Row style={styles.line}>
        {failed ? (
          <View style={styles.fill}>
            <Caption kind="error" icon={STANDING_ICONS[standing]} text={words.states[standing]} />
          </View>
        ) : (
          <>
            <Icon name={STANDING_ICONS[standing]} size={20} />
            <View style={styles.fill}>
              <Label size="small" bold aria-live="polite">
                {words.states[standing]}
              </Label>
              {job && (
                <Label size="small" soft>
                  {words.soFar(size(bytes), size(whole))}
                </Label>
              )}
            </View>
            {job?.status === 'paused' ? (
              <IconButton icon="download" label={words.named(words.resume, name)} onPress={onStart} />
            ) : (
              job && (
                <IconButton
                  icon="pause"
                  label={words.named(words.pause, name)}
                  onPress={() => downloads.pause([id])}
                />
              )
            )}
          </>
        )}
        {cancel}
      </Row>
      {job && !failed && <ProgressBar label={words.named(words.download, name)} value={bytes / whole} />}
      {job && saved && pro && (
        <Label size="small" soft>
          {words.oldStillPlays}
        </Label>
      )}
      {offer && <Button kind="outline" aria-label={words.named(offer.label, name)} {...offer} />}
    </View>
  );
}

const styles = StyleSheet.create({ status: { gap: SPACE.sm }, line: { gap: SPACE.sm }, fill: { flex: 1 } });
