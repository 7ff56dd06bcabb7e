import { mdiChevronDown } from '@mdi/js';
import { useId, type ComponentProps, type ReactNode } from 'react';

import { Icon } from '@/web/shared/Icon';

interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

interface ControlProps {
  id: string;
  'aria-invalid': boolean;
  'aria-describedby': string;
}

export function ErrorText({ message }: { message?: string | null }) {
  return message ? (
    <p className="error-text" role="alert">
      {message}
    </p>
  ) : null;
}

function Field({
  label,
  hint,
  error,
  renderControl,
}: FieldProps & { renderControl: (props: ControlProps) => ReactNode }) {
  const id = useId();
  const descriptionId = useId();
  return (
    <div className="field">
      <label htmlFor={id}>{label}</label>
      {renderControl({
        id,
        'aria-invalid': Boolean(error),
        'aria-describedby': descriptionId,
      })}
      <div id={descriptionId}>
        <ErrorText message={error} />
        {hint && !error && <p className="hint">{hint}</p>}
      </div>
    </div>
  );
}

export function InputField({
  label,
  hint,
  error,
  ...inputProps
}: FieldProps & ComponentProps<'input'>) {
  return (
    <Field
      {...{ label, hint, error }}
      renderControl={(props) => <input {...props} {...inputProps} />}
    />
  );
}

export function TextAreaField({
  label,
  hint,
  error,
  ...textAreaProps
}: FieldProps & ComponentProps<'textarea'>) {
  return (
    <Field
      {...{ label, hint, error }}
      renderControl={(props) => <textarea {...props} {...textAreaProps} />}
    />
  );
}

export function SelectField({
  label,
  error,
  ...selectProps
}: Omit<FieldProps, 'hint'> & ComponentProps<'select'>) {
  return (
    <Field
      {...{ label, error }}
      renderControl={(props) => (
        <div className="select">
          <select {...props} {...selectProps} />
          <Icon path={mdiChevronDown} />
        </div>
      )}
    />
  );
}

/** Stops a phone's keyboard from correcting a code. */
export const CODE_INPUT_PROPS = {
  className: 'code',
  autoCapitalize: 'characters',
  autoComplete: 'off',
  autoCorrect: 'off',
  spellCheck: false,
} as const;
