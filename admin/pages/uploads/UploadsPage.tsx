// The upload queue, under a place to drop or choose files.
import { mdiCloudUploadOutline, mdiFolderOpenOutline } from '@mdi/js';
import { type DragEvent, useState } from 'react';

import { useLibrary } from '../../services/library';
import { useStrings } from '../../state/language';
import { useObserved } from '../../state/observable';
import { asVideo, uploads } from '../../uploads/live';
import { isWaitingForStart, obstacleTo } from '../../uploads/queue';
import { Button, FileButton } from '../components/Button';
import { Icon } from '../components/Icon';
import { Page } from '../components/Page';
import { VIDEO_FILES } from '../media/describe';

import { uploadsStrings } from './strings';
import { UploadCard } from './UploadCard';

import './uploads.css';

const add = (files: File[]) => void uploads.add(files, asVideo);

function DropZone() {
  const words = useStrings(uploadsStrings);
  const [over, setOver] = useState(false);
  const hover = (isOver: boolean) => (event: DragEvent) => {
    event.preventDefault();
    setOver(isOver);
  };
  return (
    <div
      className={over ? 'row drop-zone over' : 'row drop-zone'}
      onDragOver={hover(true)}
      onDragLeave={hover(false)}
      onDrop={(event) => {
        hover(false)(event);
        add([...event.dataTransfer.files]);
      }}
    >
      <Icon path={mdiCloudUploadOutline} />
      <div className="grow">
        <strong>{words.drop}</strong>
        <p className="soft small">{words.limits}</p>
        <p className="soft small">{words.resumeHint}</p>
      </div>
      <FileButton
        icon={mdiFolderOpenOutline}
        label={words.choose}
        accept={VIDEO_FILES}
        multiple
        onFiles={add}
      />
    </div>
  );
}

export function UploadsPage() {
  const words = useStrings(uploadsStrings);
  const entries = useObserved(uploads.entries);
  const library = useLibrary().data;
  return (
    <Page
      title={words.title}
      lead={words.lead}
      actions={
        entries.filter(isWaitingForStart).length > 1 && (
          <Button
            tone="primary"
            icon={mdiCloudUploadOutline}
            label={words.startAll}
            onClick={uploads.startAll}
          />
        )
      }
    >
      <DropZone />
      {entries.map((entry) => (
        <UploadCard
          key={entry.key}
          entry={entry}
          library={library}
          obstacle={isWaitingForStart(entry) ? obstacleTo(entry, entries) : undefined}
        />
      ))}
    </Page>
  );
}
