// Shows a query's data, or that it is loading, or why it failed with a way to try again.
import { mdiCloudOffOutline, mdiLoading, mdiRefresh } from '@mdi/js';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { useLanguage, useStrings } from '../../state/language';

import { Button } from './Button';
import { Icon } from './Icon';
import { commonStrings, describeFailure } from './strings';

export function Empty({ icon, text, children }: { icon: string; text: string; children?: ReactNode }) {
  return (
    <div className={icon === mdiLoading ? 'empty busy' : 'empty'}>
      <Icon path={icon} />
      <p role="status">{text}</p>
      {children}
    </div>
  );
}

interface LoadedProps<Data> {
  query: UseQueryResult<Data>;
  children(data: Data): ReactNode;
}

export function Loaded<Data>({ query, children }: LoadedProps<Data>) {
  const words = useStrings(commonStrings);
  const language = useLanguage();
  if (query.data !== undefined) return children(query.data);
  if (!query.isError) return <Empty icon={mdiLoading} text={words.loading} />;
  return (
    <Empty icon={mdiCloudOffOutline} text={describeFailure(query.error, language)}>
      <Button icon={mdiRefresh} label={words.retry} onClick={() => void query.refetch()} />
    </Empty>
  );
}
