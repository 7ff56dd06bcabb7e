import { useId, type ComponentProps } from 'react';

export function Section({
  title,
  hint,
  children,
  ...fieldsetProps
}: ComponentProps<'fieldset'> & { title: string; hint: string }) {
  return (
    <fieldset {...fieldsetProps}>
      <legend>{title}</legend>
      <p className="hint">{hint}</p>
      {children}
    </fieldset>
  );
}

interface ControlProps<Value> {
  label: string;
  value: Value;
  onChange(value: Value): void;
  isDisabled?: boolean;
}

export function Select<Value extends string | number | null>({
  label,
  value,
  options,
  onChange,
  isDisabled,
}: ControlProps<Value> & { options: (readonly [NoInfer<Value>, string])[] }) {
  const id = useId();
  return (
    <div className="row">
      <label htmlFor={id}>{label}</label>
      <select
        id={id}
        value={String(value)}
        disabled={isDisabled}
        onChange={(event) => onChange(options[event.target.selectedIndex][0])}
      >
        {options.map(([optionValue, optionLabel]) => (
          <option key={optionValue} value={String(optionValue)}>
            {optionLabel}
          </option>
        ))}
      </select>
    </div>
  );
}

export function Switch({ label, value, onChange }: ControlProps<boolean>) {
  return (
    <label className="row">
      {label}
      <input
        type="checkbox"
        role="switch"
        checked={value}
        onChange={(event) => onChange(event.target.checked)}
      />
    </label>
  );
}
