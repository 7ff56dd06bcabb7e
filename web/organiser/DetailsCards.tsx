import { mdiAccountGroupOutline, mdiFlagCheckered } from '@mdi/js';
import { memo } from 'react';
import { useController, useFormContext } from 'react-hook-form';

import {
  getTeamNames,
  type EventFormValues,
} from '@/web/organiser/eventFormValues';
import { Card } from '@/web/shared/Card';
import {
  CODE_INPUT_PROPS,
  InputField,
  SelectField,
  TextAreaField,
} from '@/web/shared/Field';

type TextFieldName =
  'name' | 'code' | 'date' | 'timeZone' | 'minBib' | 'maxBib';

function useFieldProps() {
  const { register, formState } = useFormContext<EventFormValues>();
  return (name: TextFieldName) => ({
    ...register(name),
    error: formState.errors[name]?.message,
  });
}

/** Browsers list different aliases of a zone, so `initialZone` may be missing from this one's list. */
const TimeZoneOptions = memo(function TimeZoneOptions({
  initialZone = 'UTC',
}: {
  initialZone?: string;
}) {
  const zones = new Set([initialZone, ...Intl.supportedValuesOf('timeZone')]);
  return [...zones].sort().map((zone) => (
    <option key={zone} value={zone}>
      {zone.replaceAll('_', ' ')}
    </option>
  ));
});

export function DetailsCard({ isNew }: { isNew: boolean }) {
  const getFieldProps = useFieldProps();
  const { defaultValues } = useFormContext<EventFormValues>().formState;
  return (
    <Card icon={mdiFlagCheckered} title="Event">
      <InputField label="Name" autoComplete="off" {...getFieldProps('name')} />
      <InputField
        label="Event code"
        hint={
          isNew
            ? '6 letters or digits that riders type to join. It can’t be changed later.'
            : 'An event’s code never changes.'
        }
        readOnly={!isNew}
        {...CODE_INPUT_PROPS}
        {...getFieldProps('code')}
      />
      <InputField label="Date" type="date" {...getFieldProps('date')} />
      <SelectField label="Time zone" {...getFieldProps('timeZone')}>
        <TimeZoneOptions initialZone={defaultValues?.timeZone} />
      </SelectField>
    </Card>
  );
}

function TeamsField() {
  const { field, formState } = useController<EventFormValues, 'teams'>({
    name: 'teams',
  });
  const errors = formState.errors.teams;
  const lineErrors = getTeamNames(field.value).flatMap((name, index) =>
    errors?.[index] ? `${name.trim()}: ${errors[index].message}` : [],
  );
  return (
    <TextAreaField
      {...field}
      label="Teams (optional)"
      hint="One team on each line. Each gets a code for its supporters when you save."
      rows={4}
      error={errors?.message ?? errors?.root?.message ?? lineErrors[0]}
      value={field.value.join('\n')}
      onChange={({ target }) => field.onChange(target.value.split('\n'))}
    />
  );
}

export function RidersCard() {
  const getFieldProps = useFieldProps();
  return (
    <Card icon={mdiAccountGroupOutline} title="Riders">
      <div className="field-pair">
        <InputField
          label="First bib"
          inputMode="numeric"
          {...getFieldProps('minBib')}
        />
        <InputField
          label="Last bib"
          inputMode="numeric"
          {...getFieldProps('maxBib')}
        />
      </div>
      <TeamsField />
    </Card>
  );
}
