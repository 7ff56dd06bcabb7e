import { mdiChevronLeft, mdiTrashCanOutline } from '@mdi/js';
import { skipToken } from '@reduxjs/toolkit/query/react';

import { organiserApi } from '@/web/organiser/api';
import { ConfirmButton } from '@/web/organiser/Dialog';
import { EventForm } from '@/web/organiser/EventForm';
import { QueryFallback } from '@/web/organiser/QueryFallback';
import { RosterCards } from '@/web/organiser/RosterCards';
import { LIST_ROUTE } from '@/web/organiser/useRoute';
import { Button } from '@/web/shared/Button';
import { Page } from '@/web/shared/Page';
import { UnitsSwitch, useUnits } from '@/web/shared/UnitsSwitch';

interface Props {
  /** Null for a new event. */
  code: string | null;
  onDirtyChange: (isDirty: boolean) => void;
  onRedirect: (route: string) => void;
}

export function EventPage({ code, onDirtyChange, onRedirect }: Props) {
  const [units, setUnits] = useUnits();
  const query = organiserApi.useGetOwnEventQuery(code ? { code } : skipToken);
  const [deleteEvent] = organiserApi.useDeleteEventMutation();
  const event = query.data;
  return (
    <Page
      isWide
      title={code ? 'Edit event' : 'New event'}
      backButton={
        <Button
          variant="onScreen"
          label="Back to your events"
          icon={mdiChevronLeft}
          isLabelHidden
          onClick={() => location.assign(`#${LIST_ROUTE}`)}
        />
      }
      actions={<UnitsSwitch units={units} onChange={setUnits} />}
    >
      {code && !event ? (
        <QueryFallback subject="the event" query={query} />
      ) : (
        <EventForm
          {...{ event, units, onDirtyChange }}
          onCreated={onRedirect}
        />
      )}
      {event && (
        <>
          <RosterCards code={event.code} />
          <div>
            <ConfirmButton
              button={{
                label: 'Delete event',
                icon: mdiTrashCanOutline,
                variant: 'onScreen',
              }}
              title="Delete this event?"
              message={`Every bib, link and live track of it is erased, and the code ${event.code} can’t be used again. Riders keep their own rides.`}
              confirmLabel="Delete for good"
              onConfirm={async () => {
                await deleteEvent({ code: event.code }).unwrap();
                onRedirect(LIST_ROUTE);
              }}
            />
          </div>
        </>
      )}
    </Page>
  );
}
