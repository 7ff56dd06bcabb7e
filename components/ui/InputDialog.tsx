import { Button } from '@/components/ui/Button';
import { Dialog, type DialogProps } from '@/components/ui/Dialog';
import {
  SingleFieldForm,
  type SingleFieldFormProps,
} from '@/components/ui/SingleFieldForm';
import { useDialog } from '@/hooks/useDialog';

type InputDialogProps<Value> = DialogProps &
  Omit<SingleFieldFormProps<Value>, 'onSubmit'> & {
    onSubmit: (value: Value) => unknown;
  };

/** Edits one value. `onSubmit` is not called for unchanged text, whose rounding would alter the stored value. */
export function InputDialog<Value>({
  title,
  icon,
  tone,
  message,
  field,
  onSubmit,
  ...formProps
}: InputDialogProps<Value>) {
  const { closeDialog } = useDialog();

  async function submitValue(value: Value, text: string) {
    if (text !== formProps.initialText) await onSubmit(value);
    closeDialog();
  }

  return (
    <Dialog title={title} icon={icon} tone={tone} message={message}>
      <SingleFieldForm
        {...formProps}
        field={{ autoFocus: true, selectTextOnFocus: true, ...field }}
        onSubmit={submitValue}
      />
      <Button label="Cancel" variant="secondary" onPress={closeDialog} />
    </Dialog>
  );
}
