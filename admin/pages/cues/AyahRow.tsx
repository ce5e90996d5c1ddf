// One ayah beside the video: its text, its start, and the buttons that adjust it.
import { mdiClose, mdiMapMarker, mdiMinus, mdiPlayCircle, mdiPlus } from '@mdi/js';
import { memo } from 'react';

import { displayAyah } from '@deaf-quran/core/quran/display';

import { useLanguage, useStrings } from '../../state/language';
import { Badge } from '../components/Badge';
import { Button } from '../components/Button';
import { StarNumber } from '../components/StarNumber';
import { formatTime } from '../media/describe';

import { cuesStrings } from './strings';
import type { MarkingTools } from './useMarking';

interface AyahRowProps {
  ayah: number;
  text: string;
  startMs?: number;
  isNext: boolean;
  isShowing: boolean;
  tools: MarkingTools;
}

export const AyahRow = memo(function AyahRow({
  ayah,
  text,
  startMs,
  isNext,
  isShowing,
  tools,
}: AyahRowProps) {
  const words = useStrings(cuesStrings);
  const language = useLanguage();
  const time = startMs === undefined ? undefined : formatTime(startMs, language, true);
  return (
    <li className={`ayah${isNext ? ' next' : ''}${isShowing ? ' showing' : ''}`}>
      <div className="row">
        <button
          type="button"
          className="ayah-number"
          aria-label={words.choose(ayah)}
          title={words.choose(ayah)}
          aria-pressed={isNext}
          onClick={() => tools.choose(ayah)}
        >
          <StarNumber value={ayah} />
        </button>
        {isNext && <Badge tone="gold" icon={mdiMapMarker} label={words.next} />}
        {isShowing && <Badge tone="solid" icon={mdiPlayCircle} label={words.showing} />}
        <div className="row ayah-tools">
          {time ? (
            <>
              <Button
                iconOnly
                icon={mdiMinus}
                label={words.earlier(ayah)}
                onClick={() => tools.nudge(ayah, -1)}
              />
              <button
                type="button"
                className="button"
                aria-label={words.goTo(ayah, time)}
                onClick={() => tools.seekTo(ayah)}
              >
                {time}
              </button>
              <Button
                iconOnly
                icon={mdiPlus}
                label={words.later(ayah)}
                onClick={() => tools.nudge(ayah, 1)}
              />
              <Button iconOnly icon={mdiClose} label={words.clear(ayah)} onClick={() => tools.clear(ayah)} />
            </>
          ) : (
            <span className="soft small">{words.unmarked}</span>
          )}
        </div>
      </div>
      <p className="quran" lang="ar" dir="rtl">
        {displayAyah(text, ayah)}
      </p>
    </li>
  );
});
