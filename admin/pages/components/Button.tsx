// A button with an icon and a label, and the same look for choosing files.
import { mdiLoading } from '@mdi/js';
import { type ComponentProps, useRef } from 'react';

import { Icon } from './Icon';

interface ButtonProps extends Omit<ComponentProps<'button'>, 'children' | 'className'> {
  icon: string;
  label: string;
  tone?: 'primary' | 'plain' | 'danger' | 'onColour';
  /** Shows the label only as a tooltip and to screen readers. */
  iconOnly?: boolean;
  directional?: boolean;
  busy?: boolean;
}

export function Button(props: ButtonProps) {
  const { icon, label, tone = 'plain', iconOnly, directional, busy, disabled, onClick, ...rest } = props;
  // A button that is really disabled would drop the keyboard's focus.
  const inert = busy || disabled;
  return (
    <button
      type="button"
      className={`button ${tone}${iconOnly ? ' icon-only' : ''}${busy ? ' busy' : ''}`}
      aria-disabled={inert || undefined}
      aria-label={iconOnly ? label : undefined}
      title={iconOnly ? label : undefined}
      onClick={inert ? (event) => event.preventDefault() : onClick}
      {...rest}
    >
      <Icon path={busy ? mdiLoading : icon} directional={directional} />
      {!iconOnly && <span>{label}</span>}
    </button>
  );
}

interface FileButtonProps extends Pick<ButtonProps, 'icon' | 'label' | 'tone'> {
  accept: string;
  multiple?: boolean;
  onFiles(files: File[]): void;
}

export function FileButton({ accept, multiple, onFiles, ...look }: FileButtonProps) {
  const input = useRef<HTMLInputElement>(null);
  return (
    <>
      <Button {...look} onClick={() => input.current?.click()} />
      <input
        ref={input}
        type="file"
        hidden
        accept={accept}
        multiple={multiple}
        onChange={({ target }) => {
          const files = [...(target.files ?? [])];
          // So that the same file, once corrected, can be chosen again.
          target.value = '';
          if (files.length > 0) onFiles(files);
        }}
      />
    </>
  );
}
