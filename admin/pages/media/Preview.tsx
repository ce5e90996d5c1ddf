// Plays any version of a video, published or not.
import { mdiRefresh, mdiVideoOffOutline } from '@mdi/js';
import { type ComponentProps, useState } from 'react';

import { usePreviewUrl } from '../../services/library';
import { useStrings } from '../../state/language';
import { Button } from '../components/Button';
import { Empty, Loaded } from '../components/Loaded';
import { commonStrings } from '../components/strings';

import { mediaStrings } from './strings';

interface PreviewProps extends Omit<ComponentProps<'video'>, 'id'> {
  id: string;
  version: number;
}

export function Preview({ id, version, ...video }: PreviewProps) {
  const words = useStrings(mediaStrings);
  const common = useStrings(commonStrings);
  const address = usePreviewUrl(id, version);
  const [failed, setFailed] = useState(false);
  if (failed) {
    return (
      <Empty icon={mdiVideoOffOutline} text={words.videoFailed}>
        <Button
          icon={mdiRefresh}
          label={common.retry}
          busy={address.isFetching}
          onClick={() => void address.refetch().then(() => setFailed(false))}
        />
      </Empty>
    );
  }
  return (
    <Loaded query={address}>
      {(url) => <video src={url} controls muted playsInline onError={() => setFailed(true)} {...video} />}
    </Loaded>
  );
}
