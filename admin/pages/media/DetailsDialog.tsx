// Edits the details of a video or a lesson.
import { mdiCheck } from '@mdi/js';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import type { AdminMedia, LessonDetails, VideoDetails } from '@deaf-quran/core/api/publishing';

import { editLesson, editVideo } from '../../services/library';
import { useStrings } from '../../state/language';
import { announce } from '../../state/notice';
import { Button } from '../components/Button';
import { Dialog } from '../components/Dialog';
import { Failure, Message } from '../components/Message';
import { commonStrings } from '../components/strings';

import { DetailFields } from './DetailFields';
import { mediaStrings } from './strings';

export function DetailsDialog({ media, onClose }: { media: AdminMedia; onClose(): void }) {
  const words = useStrings(mediaStrings);
  const common = useStrings(commonStrings);
  const [edited, setEdited] = useState<VideoDetails | LessonDetails>();
  const details = edited ?? media;
  const save = useMutation({
    mutationFn: () => ('title' in details ? editLesson(media.id, details) : editVideo(media.id, details)),
    onSuccess() {
      announce(common.saved);
      onClose();
    },
  });
  const moves = 'surah' in details && 'surah' in media && details.surah !== media.surah;

  return (
    <Dialog title={words.edit} dirty={edited !== undefined} onClose={onClose}>
      <form
        className="stack"
        onSubmit={(event) => {
          event.preventDefault();
          save.mutate();
        }}
      >
        <DetailFields details={details} onChange={setEdited} />
        {moves && <Message tone="warning">{words.moveLosesCues}</Message>}
        <Failure error={save.error} />
        <div className="row end">
          <Button
            type="submit"
            tone="primary"
            icon={mdiCheck}
            label={common.save}
            busy={save.isPending}
            disabled={'title' in details && !details.title.trim()}
          />
        </div>
      </form>
    </Dialog>
  );
}
