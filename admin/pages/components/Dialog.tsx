// The browser's own modal dialog, open for as long as it is mounted. It asks before dropping typed text.
import { mdiClose, mdiDeleteOutline, mdiPencilOutline } from '@mdi/js';
import { type ReactNode, useId, useLayoutEffect, useRef, useState } from 'react';

import { useStrings } from '../../state/language';
import { holdPage } from '../../state/unsaved';

import { Button } from './Button';
import { Message } from './Message';
import { commonStrings } from './strings';

interface DialogProps {
  title: string;
  /** Holds text that closing would lose. */
  dirty?: boolean;
  /** Without it, the dialog cannot be dismissed. */
  onClose?(): void;
  children: ReactNode;
}

export function Dialog({ title, dirty = false, onClose, children }: DialogProps) {
  const words = useStrings(commonStrings);
  const dialog = useRef<HTMLDialogElement>(null);
  const titleId = useId();
  const [asking, setAsking] = useState(false);

  useLayoutEffect(() => {
    const element = dialog.current;
    element?.showModal();
    // Closing before removal gives the focus back to the button that opened it.
    return () => element?.close();
  }, []);
  useLayoutEffect(() => {
    holdPage(titleId, dirty);
    return () => holdPage(titleId, false);
  }, [titleId, dirty]);

  const leave = () => (dirty ? setAsking(true) : onClose?.());
  return (
    <dialog
      ref={dialog}
      aria-labelledby={titleId}
      onCancel={(event) => {
        // A file picker's own "cancel" bubbles up to here too.
        if (event.target !== event.currentTarget) return;
        event.preventDefault();
        leave();
      }}
      // Browsers close a dialog on a second Escape, whatever the page says.
      onClose={({ currentTarget }) =>
        currentTarget.isConnected && !currentTarget.open && currentTarget.showModal()
      }
    >
      <div className="stack">
        <div className="row unbroken">
          <h2 id={titleId} className="grow">
            {title}
          </h2>
          {onClose && <Button icon={mdiClose} label={words.close} iconOnly onClick={leave} />}
        </div>
        {asking && (
          <div className="stack tight" role="alert">
            <Message tone="warning">{words.discardQuestion}</Message>
            <div className="row">
              <Button
                icon={mdiPencilOutline}
                label={words.keepEditing}
                autoFocus
                onClick={() => setAsking(false)}
              />
              <Button icon={mdiDeleteOutline} label={words.discard} tone="danger" onClick={onClose} />
            </div>
          </div>
        )}
        {children}
      </div>
    </dialog>
  );
}
