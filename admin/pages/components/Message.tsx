// A sentence with an icon: a fact, a warning or an error.
import { mdiAlertCircleOutline, mdiAlertOutline, mdiInformationOutline } from '@mdi/js';
import type { ReactNode } from 'react';

import { useLanguage } from '../../state/language';

import { Icon } from './Icon';
import { describeFailure } from './strings';

const ICONS = { info: mdiInformationOutline, warning: mdiAlertOutline, error: mdiAlertCircleOutline };

interface MessageProps {
  tone?: keyof typeof ICONS;
  icon?: string;
  id?: string;
  children: ReactNode;
}

export function Message({ tone = 'info', icon = ICONS[tone], id, children }: MessageProps) {
  return (
    <p id={id} className={`message ${tone}`} role={tone === 'error' ? 'alert' : undefined}>
      <Icon path={icon} />
      <span>{children}</span>
    </p>
  );
}

/** Nothing where there is no error. */
export function Failure({ error }: { error: unknown }) {
  const language = useLanguage();
  return error ? <Message tone="error">{describeFailure(error, language)}</Message> : null;
}
