import type { ComponentProps } from 'react';

import { Icon } from '@/web/shared/Icon';

interface Props extends Omit<ComponentProps<'button'>, 'children'> {
  label: string;
  /** `main` and `onScreen` sit on the screen colour, the others on a card. */
  variant?:
    'main' | 'onScreen' | 'primary' | 'secondary' | 'text' | 'destructive';
  icon?: string;
  /** Shows the icon alone; screen readers still get the label. */
  isLabelHidden?: boolean;
  isBusy?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  isLabelHidden,
  isBusy,
  disabled,
  ...buttonProps
}: Props) {
  return (
    <button
      type="button"
      className="button"
      data-variant={variant}
      data-icon-only={isLabelHidden}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      {...(isLabelHidden && { 'aria-label': label, title: label })}
      {...buttonProps}
    >
      {isBusy ? <span className="spinner" /> : icon && <Icon path={icon} />}
      {!isLabelHidden && label}
    </button>
  );
}
