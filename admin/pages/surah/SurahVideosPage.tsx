// One surah: whether it is free, and its video in each sign language and kind.
import { mdiSignLanguage, mdiVideoPlusOutline } from '@mdi/js';
import { useMutation } from '@tanstack/react-query';
import { Redirect } from 'wouter';

import { surahOf } from '@deaf-quran/core/quran/surahs';

import { setSurahFree, useLibrary } from '../../services/library';
import { useLanguage, useStrings } from '../../state/language';
import { announce, announceFailure } from '../../state/notice';
import { asVideo } from '../../uploads/live';
import { Pills } from '../components/Field';
import { Icon } from '../components/Icon';
import { Empty, Loaded } from '../components/Loaded';
import { Page } from '../components/Page';
import { commonStrings } from '../components/strings';
import { AddVideosButton } from '../media/AddVideosButton';
import { surahName } from '../media/describe';
import { useAccessOptions } from '../media/DetailFields';
import { MediaCard } from '../media/MediaCard';
import { mediaStrings } from '../media/strings';

import { surahStrings } from './strings';

function Access({ surah, free }: { surah: number; free: boolean }) {
  const words = useStrings(surahStrings);
  const { access } = useStrings(mediaStrings);
  const { saved } = useStrings(commonStrings);
  const change = useMutation({
    scope: { id: 'surah access' },
    mutationFn: (chosen: boolean) => setSurahFree(surah, chosen),
    onSuccess: () => announce(saved),
    onError: announceFailure,
  });
  return (
    <div className="panel row">
      <div className="grow">
        <h2>{access}</h2>
        <p className="soft small">{words.accessHint}</p>
      </div>
      <Pills
        label={access}
        value={change.isPending ? change.variables : free}
        options={useAccessOptions()}
        onChange={change.mutate}
      />
    </div>
  );
}

export function SurahVideosPage({ number }: { number: number }) {
  const words = useStrings(surahStrings);
  const { surahTitle } = useStrings(mediaStrings);
  const language = useLanguage();
  const library = useLibrary();
  const surah = surahOf(number);
  if (!surah) return <Redirect to="/surahs" replace />;

  return (
    <Page
      title={surahTitle(surahName(number, language))}
      lead={words.ayahs(surah.ayahCount)}
      back={{ to: '/surahs', label: words.back }}
      actions={<AddVideosButton label={words.add} targetFor={(file) => asVideo(file, number)} />}
    >
      <Loaded query={library}>
        {({ videos, freeSurahs }) => {
          const own = videos.filter((video) => video.surah === number);
          return (
            <>
              <Access surah={number} free={freeSurahs.includes(number)} />
              {own.length === 0 && <Empty icon={mdiVideoPlusOutline} text={words.none} />}
              {own.map((video) => (
                <MediaCard key={video.id} media={video} emblem={<Icon path={mdiSignLanguage} />} />
              ))}
            </>
          );
        }}
      </Loaded>
    </Page>
  );
}
