import { createContext, use, type ReactElement } from 'react';

export interface DialogControls {
  /** Shows `dialog` over the whole app, in place of any open one. */
  showDialog(dialog: ReactElement): void;
  /** Inside a dialog, closes that dialog only, so that a late result never closes its successor. */
  closeDialog(): void;
}

export const DialogContext = createContext<DialogControls | null>(null);

export function useDialog(): DialogControls {
  const controls = use(DialogContext);
  if (!controls) throw new Error('useDialog requires a DialogHost ancestor');
  return controls;
}
