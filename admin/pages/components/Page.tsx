// A page's heading, with its way back, its one-line purpose and its main actions.
import { mdiArrowLeft } from '@mdi/js';
import { type ReactNode, useEffect, useRef } from 'react';
import { Link } from 'wouter';

import { useStrings } from '../../state/language';

import { Icon } from './Icon';
import { commonStrings } from './strings';

interface PageProps {
  title: string;
  lead?: string;
  back?: { to: string; label: string };
  actions?: ReactNode;
  children: ReactNode;
}

export function Page({ title, lead, back, actions, children }: PageProps) {
  const { product } = useStrings(commonStrings);
  const heading = useRef<HTMLHeadingElement>(null);
  useEffect(() => {
    document.title = `${title} · ${product}`;
  }, [title, product]);
  // A screen reader hears the new page, and the keyboard starts from its top.
  useEffect(() => {
    window.scrollTo(0, 0);
    heading.current?.focus({ preventScroll: true });
  }, []);

  return (
    <div className="stack">
      <div className="page-head">
        {back && (
          <Link href={back.to} className="button plain icon-only" aria-label={back.label} title={back.label}>
            <Icon path={mdiArrowLeft} directional />
          </Link>
        )}
        <div className="grow">
          <h1 ref={heading} tabIndex={-1}>
            {title}
          </h1>
          {lead && <p className="soft">{lead}</p>}
        </div>
        {actions && <div className="row">{actions}</div>}
      </div>
      {children}
    </div>
  );
}
