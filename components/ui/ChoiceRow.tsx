import { ChoiceDialog } from '@/components/ui/ChoiceDialog';
import type { IconName } from '@/components/ui/Icon';
import type { RadioGroupProps } from '@/components/ui/RadioGroup';
import { Row } from '@/components/ui/RowGroup';
import { useDialog } from '@/hooks/useDialog';

type ChoiceRowProps<Value extends string> = RadioGroupProps<Value> & {
  selectedValue: Value;
  icon: IconName;
  color?: string;
};

/** A row that shows the selected option, and opens a dialog to change it. */
export function ChoiceRow<Value extends string>({
  label,
  icon,
  color,
  ...choiceProps
}: ChoiceRowProps<Value>) {
  const { showDialog } = useDialog();
  return (
    <Row
      icon={icon}
      color={color}
      label={label}
      value={choiceProps.options[choiceProps.selectedValue].label}
      onPress={() =>
        showDialog(
          <ChoiceDialog<Value> title={label} icon={icon} {...choiceProps} />,
        )
      }
    />
  );
}
