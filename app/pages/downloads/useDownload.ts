// Where one video's download stands, as the single word that its caption, icon and buttons follow.
import { useSyncExternalStore } from 'react';

import type { Media } from '@deaf-quran/core/api/content';
import { isSurahVideo } from '@deaf-quran/core/signs/media';

import { network } from '../../services/network/network';
import { type DownloadFailure, selectJob, selectSaved, selectWifiOnly } from '../../store/downloads';
import { selectIsPro } from '../../store/pro';
import { selectUpdates } from '../../store/watchable';
import { quranStrings } from '../../strings/quran';
import { type Conditions, type Hold, holdOf } from '../../tasks/downloads/holds';
import type { IconName } from '../../theme/icons';
import { useStrings } from '../components/look';
import { useAppSelector } from '../components/useStore';

export type Standing = 'done' | 'outdated' | 'locked' | 'queued' | 'downloading' | 'paused' | Hold | DownloadFailure;

export const STANDING_ICONS: Record<Standing, IconName> = {
  done: 'cellphone-check',
  outdated: 'update',
  locked: 'lock',
  queued: 'timer-sand',
  downloading: 'progress-download',
  paused: 'pause-circle-outline',
  pro: 'lock',
  offline: 'cloud-off-outline',
  wifi: 'wifi',
  connection: 'alert-circle',
  damaged: 'alert-circle',
  noSpace: 'alert-circle',
  needsPro: 'lock',
  withdrawn: 'alert-circle',
  missing: 'alert-circle',
};

export function useConditions(): Conditions {
  const connection = useSyncExternalStore(network.subscribe, network.current);
  const pro = useAppSelector((state) => selectIsPro(state));
  return { ...connection, pro, wifiOnly: useAppSelector(selectWifiOnly) };
}

export function useDownload(id: string) {
  const conditions = useConditions();
  const job = useAppSelector((state) => selectJob(state, id));
  const saved = useAppSelector((state) => selectSaved(state)[id]);
  const update = useAppSelector((state) => selectUpdates(state).find((media) => media.id === id));

  function standingNow(): Standing | null {
    if (job?.status === 'failed') return job.failure ?? 'connection';
    if (job) return holdOf(job, conditions) ?? job.status;
    if (!saved) return null;
    return !conditions.pro ? 'locked' : update ? 'outdated' : 'done';
  }
  return { standing: standingNow(), job, saved, update, conditions };
}

export function useMediaName(): (media: Media) => string {
  const { surahTitle } = useStrings(quranStrings);
  return (media) => (isSurahVideo(media) ? surahTitle(media.surah) : media.title);
}
