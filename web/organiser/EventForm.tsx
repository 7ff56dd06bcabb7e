import { useEffect, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import type { CyclingEvent } from '@/lib/contracts/event';
import type { EventInput } from '@/lib/contracts/eventInput';
import type { FailureReason } from '@/lib/contracts/failures';
import { describeFailure } from '@/lib/text/failures';
import type { Units } from '@/types/profile';
import { organiserApi, type CallFailure } from '@/web/organiser/api';
import { CourseCards } from '@/web/organiser/CourseCards';
import { DetailsCard, RidersCard } from '@/web/organiser/DetailsCards';
import {
  createFormValues,
  resolveEventForm,
  type EventFormValues,
} from '@/web/organiser/eventFormValues';
import { Button } from '@/web/shared/Button';

const REFUSED_FIELDS: Partial<Record<FailureReason, keyof EventFormValues>> = {
  event_code_taken: 'code',
  bib_in_use: 'maxBib',
  team_in_use: 'teams',
};

interface Props {
  /** Undefined for a new event. */
  event?: CyclingEvent;
  units: Units;
  onDirtyChange: (isDirty: boolean) => void;
  onCreated: (code: string) => void;
}

export function EventForm({ event, units, onDirtyChange, onCreated }: Props) {
  const [createEvent] = organiserApi.useCreateEventMutation();
  const [updateEvent] = organiserApi.useUpdateEventMutation();
  const [defaultValues] = useState(() => createFormValues(event));
  const form = useForm<EventFormValues, unknown, EventInput>({
    resolver: resolveEventForm,
    defaultValues,
  });
  const { isDirty, isSubmitting, errors } = form.formState;

  useEffect(() => {
    onDirtyChange(isDirty);
    return () => onDirtyChange(false);
  }, [isDirty, onDirtyChange]);

  async function saveEvent(input: EventInput) {
    const savedValues = structuredClone(form.getValues());
    try {
      await (event ? updateEvent : createEvent)(input).unwrap();
      // What was typed during the call stays in the form, as an unsaved change.
      if (event) form.reset(savedValues, { keepValues: true });
      else onCreated(input.code);
    } catch (error) {
      form.setError(
        REFUSED_FIELDS[(error as CallFailure).reason] ?? 'root',
        { message: describeFailure(error) },
        { shouldFocus: true },
      );
    }
  }

  const hasErrors = Object.keys(errors).length > 0;
  function describeSaveState() {
    if (hasErrors)
      return `Not saved. ${errors.root?.message ?? 'Check the marked fields.'}`;
    if (!event) return 'Riders can join once it’s created.';
    return isDirty
      ? 'You have unsaved changes.'
      : `Saved. Riders join with the code ${event.code}.`;
  }

  return (
    <FormProvider {...form}>
      <form
        className="stack"
        noValidate
        onSubmit={form.handleSubmit(saveEvent)}
      >
        <div className="columns">
          <div className="stack">
            <DetailsCard isNew={!event} />
            <RidersCard />
          </div>
          <CourseCards units={units} />
        </div>
        <div className="row wrap save-bar" data-invalid={hasErrors}>
          <p className="grow" role="status">
            {describeSaveState()}
          </p>
          <Button
            type="submit"
            variant="main"
            label={event ? 'Save changes' : 'Create event'}
            isBusy={isSubmitting}
          />
        </div>
      </form>
    </FormProvider>
  );
}
