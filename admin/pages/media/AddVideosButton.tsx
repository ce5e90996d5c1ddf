// Chooses video files, puts them on the upload queue, and goes there.
import { mdiPlus } from '@mdi/js';
import { useLocation } from 'wouter';

import type { UploadTarget } from '@deaf-quran/core/api/publishing';

import { uploads } from '../../uploads/live';
import { FileButton } from '../components/Button';

import { VIDEO_FILES } from './describe';

export function AddVideosButton({
  label,
  targetFor,
}: {
  label: string;
  targetFor(file: File): UploadTarget;
}) {
  const [, navigate] = useLocation();
  return (
    <FileButton
      tone="primary"
      icon={mdiPlus}
      label={label}
      accept={VIDEO_FILES}
      multiple
      onFiles={(files) => {
        void uploads.add(files, targetFor);
        navigate('/uploads');
      }}
    />
  );
}
