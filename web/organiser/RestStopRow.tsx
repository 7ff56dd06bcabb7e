import { mdiTrashCanOutline } from '@mdi/js';
import { useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';

import { roundTo } from '@/lib/analysis/numeric';
import { QUANTITIES } from '@/lib/text/quantities';
import type { Units } from '@/types/profile';
import {
  parseDistanceM,
  type EventFormValues,
} from '@/web/organiser/eventFormValues';
import { Button } from '@/web/shared/Button';
import { InputField } from '@/web/shared/Field';

interface Props {
  index: number;
  units: Units;
  onRemove: () => void;
}

export function RestStopRow({ index, units, onRemove }: Props) {
  const { register, formState } = useFormContext<EventFormValues>();
  const errors = formState.errors.restStops?.[index];
  const { field } = useController<
    EventFormValues,
    `restStops.${number}.distanceM`
  >({ name: `restStops.${index}.distanceM` });

  // The form holds metres, so a change of units or a save never moves a stop by rounding.
  const [typed, setTyped] = useState<{ text: string; units: Units }>();
  const { factor, unit, fractionDigits } = QUANTITIES.distance[units];
  const text =
    typed?.units === units || Number.isNaN(field.value)
      ? (typed?.text ?? '')
      : roundTo(field.value * factor, fractionDigits);

  return (
    <div className="stop-row" role="group" aria-label={`Stop ${index + 1}`}>
      <InputField
        label="Stop name"
        autoComplete="off"
        error={errors?.name?.message}
        {...register(`restStops.${index}.name`)}
      />
      <InputField
        {...field}
        label={`Distance (${unit})`}
        inputMode="decimal"
        autoComplete="off"
        error={errors?.distanceM?.message}
        value={text}
        onChange={({ target }) => {
          setTyped({ text: target.value, units });
          field.onChange(parseDistanceM(target.value, units));
        }}
      />
      <Button
        variant="secondary"
        label="Remove stop"
        icon={mdiTrashCanOutline}
        isLabelHidden
        onClick={onRemove}
      />
    </div>
  );
}
