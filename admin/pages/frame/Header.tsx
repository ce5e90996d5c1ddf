// The coloured header: the product's name, the language switch and whatever a page adds.
import { mdiTranslate } from '@mdi/js';
import type { ReactNode } from 'react';

import { chooseLanguage, useLanguage, useStrings } from '../../state/language';
import { Button } from '../components/Button';
import { commonStrings } from '../components/strings';

import { frameStrings } from './strings';

import './frame.css';

export function Header({ actions, children }: { actions?: ReactNode; children?: ReactNode }) {
  const words = useStrings(frameStrings);
  const { product } = useStrings(commonStrings);
  const other = useLanguage() === 'ar' ? 'en' : 'ar';
  return (
    <header className="header">
      <div className="row">
        <p className="grow">
          <strong className="masthead">{product}</strong> {words.role}
        </p>
        <Button
          icon={mdiTranslate}
          label={words.otherLanguage}
          lang={other}
          tone="onColour"
          onClick={() => chooseLanguage(other)}
        />
        {actions}
      </div>
      {children}
    </header>
  );
}
