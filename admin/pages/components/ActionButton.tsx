// A button that changes something on the server: it may ask first, shows that it is busy, and reports.
import { mdiClose } from '@mdi/js';
import { useMutation } from '@tanstack/react-query';
import { type ComponentProps, type ReactNode, useState } from 'react';

import { useStrings } from '../../state/language';
import { announce, announceFailure } from '../../state/notice';

import { Button } from './Button';
import { Dialog } from './Dialog';
import { Failure } from './Message';
import { commonStrings } from './strings';

interface ActionButtonProps extends Omit<ComponentProps<typeof Button>, 'onClick' | 'busy'> {
  action(): Promise<unknown>;
  done?: string;
  /** What the administrator reads before agreeing. */
  confirm?: { title: string; body: ReactNode };
}

export function ActionButton({ action, done, confirm, ...look }: ActionButtonProps) {
  const words = useStrings(commonStrings);
  const [asking, setAsking] = useState(false);
  const mutation = useMutation({
    mutationFn: action,
    onSuccess() {
      setAsking(false);
      if (done) announce(done);
    },
    onError: confirm ? undefined : announceFailure,
  });
  const ask = () => {
    mutation.reset();
    setAsking(true);
  };

  return (
    <>
      <Button {...look} busy={mutation.isPending} onClick={confirm ? ask : () => mutation.mutate()} />
      {asking && confirm && (
        <Dialog title={confirm.title} onClose={() => setAsking(false)}>
          {confirm.body}
          <Failure error={mutation.error} />
          <div className="row end">
            <Button icon={mdiClose} label={words.cancel} onClick={() => setAsking(false)} />
            <Button
              icon={look.icon}
              label={look.label}
              tone={look.tone === 'danger' ? 'danger' : 'primary'}
              busy={mutation.isPending}
              onClick={() => mutation.mutate()}
            />
          </div>
        </Dialog>
      )}
    </>
  );
}
