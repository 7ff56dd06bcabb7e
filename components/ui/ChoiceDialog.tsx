import { Button } from '@/components/ui/Button';
import { Dialog, type DialogProps } from '@/components/ui/Dialog';
import { ErrorText } from '@/components/ui/ErrorText';
import { RadioGroup, type RadioGroupProps } from '@/components/ui/RadioGroup';
import { useAction } from '@/hooks/useAction';
import { useDialog } from '@/hooks/useDialog';

type ChoiceDialogProps<Value extends string> = DialogProps &
  Omit<RadioGroupProps<Value>, 'label'>;

export function ChoiceDialog<Value extends string>({
  options,
  selectedValue,
  onSelect,
  ...dialogProps
}: ChoiceDialogProps<Value>) {
  const { closeDialog } = useDialog();
  const { runAction, failureMessage } = useAction();

  const selectValue = (value: Value) =>
    runAction(async () => {
      if (value !== selectedValue) await onSelect(value);
      closeDialog();
    });

  return (
    <Dialog {...dialogProps}>
      <RadioGroup
        label={dialogProps.title}
        options={options}
        selectedValue={selectedValue}
        onSelect={selectValue}
      />
      <ErrorText message={failureMessage} />
      <Button label="Cancel" variant="secondary" onPress={closeDialog} />
    </Dialog>
  );
}
