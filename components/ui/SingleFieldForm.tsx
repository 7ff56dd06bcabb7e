import { useState } from 'react';
import type { ZodType } from 'zod';

import { Button } from '@/components/ui/Button';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import { useAction } from '@/hooks/useAction';

export interface SingleFieldFormProps<Value> {
  field: TextFieldProps;
  schema: ZodType<Value, string>;
  initialText?: string;
  submitLabel?: string;
  onSubmit: (value: Value, text: string) => unknown;
}

/** A text field and its button. Invalid text and a failed save both keep what was typed. */
export function SingleFieldForm<Value>({
  field,
  schema,
  initialText = '',
  submitLabel = 'Save',
  onSubmit,
}: SingleFieldFormProps<Value>) {
  const [text, setText] = useState(initialText);
  const [validationMessage, setValidationMessage] = useState<string>();
  const { runAction, isBusy, failureMessage } = useAction();

  function changeText(nextText: string) {
    setText(nextText);
    setValidationMessage(undefined);
  }

  function submitText() {
    const result = schema.safeParse(text);
    if (result.success) void runAction(() => onSubmit(result.data, text));
    else setValidationMessage(result.error.issues[0].message);
  }

  return (
    <>
      <TextField
        returnKeyType="done"
        {...field}
        value={text}
        errorMessage={validationMessage ?? failureMessage}
        onChangeText={changeText}
        onSubmitEditing={submitText}
      />
      <Button label={submitLabel} isBusy={isBusy} onPress={submitText} />
    </>
  );
}
