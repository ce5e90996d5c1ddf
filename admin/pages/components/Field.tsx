// Form controls, each with its label, its hint and its error beside it.
import { type ReactNode, useId } from 'react';

import { Icon } from './Icon';
import { Message } from './Message';

interface ControlProps {
  id: string;
  'aria-invalid': boolean;
  'aria-describedby': string;
}

interface FieldProps {
  label: string;
  hint?: string;
  error?: string | false;
  children(control: ControlProps): ReactNode;
}

export function Field({ label, hint, error, children }: FieldProps) {
  const id = useId();
  const described = [hint && `${id}-hint`, error && `${id}-error`].filter(Boolean).join(' ');
  return (
    <div className="field">
      <label htmlFor={id}>{label}</label>
      {children({ id, 'aria-invalid': Boolean(error), 'aria-describedby': described })}
      {hint && (
        <p id={`${id}-hint`} className="soft small">
          {hint}
        </p>
      )}
      {error && (
        <Message tone="error" id={`${id}-error`}>
          {error}
        </Message>
      )}
    </div>
  );
}

interface OptionsProps<Value> {
  label: string;
  value: Value;
  options: { value: Value; label: string; icon?: string }[];
  onChange(value: Value): void;
}

export function Select<Value>(props: OptionsProps<Value> & Pick<FieldProps, 'error'>) {
  const { label, value, options, error, onChange } = props;
  return (
    <Field label={label} error={error}>
      {(control) => (
        <select
          {...control}
          value={String(value)}
          onChange={({ target }) => {
            const chosen = options[target.selectedIndex];
            if (chosen) onChange(chosen.value);
          }}
        >
          {options.map((option) => (
            <option key={String(option.value)} value={String(option.value)}>
              {option.label}
            </option>
          ))}
        </select>
      )}
    </Field>
  );
}

/** Radio buttons drawn as the app's pills. */
export function Pills<Value>({ label, value, options, onChange }: OptionsProps<Value>) {
  const name = useId();
  return (
    <div className="pills" role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <label key={String(option.value)}>
          <input
            type="radio"
            name={name}
            checked={option.value === value}
            onChange={() => onChange(option.value)}
          />
          {option.icon && <Icon path={option.icon} />}
          {option.label}
        </label>
      ))}
    </div>
  );
}
