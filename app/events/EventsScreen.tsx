import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { z } from 'zod';

import { EventListItem } from '@/app/events/EventListItem';
import { TitledCard } from '@/components/ui/Card';
import { EmptyState, LoadErrorState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { SingleFieldForm } from '@/components/ui/SingleFieldForm';
import { Skeleton } from '@/components/ui/Skeleton';
import { useServices } from '@/hooks/useServices';
import { eventCodeSchema } from '@/lib/contracts/event';
import {
  useListJoinedEventsQuery,
  useLookUpEventMutation,
} from '@/lib/store/eventEndpoints';

const typedCodeSchema = z.string().pipe(eventCodeSchema);

function EventCodeCard() {
  const navigation = useNavigation();
  const { data: joinedEvents } = useListJoinedEventsQuery();
  const [lookUpEvent] = useLookUpEventMutation();
  const [formKey, setFormKey] = useState(0);

  async function openEvent(eventCode: string) {
    if (!joinedEvents?.some(({ event }) => event.code === eventCode))
      await lookUpEvent(eventCode).unwrap();
    setFormKey(formKey + 1);
    navigation.navigate('EventDetail', { eventCode });
  }

  return (
    <TitledCard title="Join an event" icon="ticket-confirmation-outline">
      <SingleFieldForm
        key={formKey}
        field={{
          label: 'Event code',
          placeholder: '6 letters or digits',
          autoCapitalize: 'characters',
          autoComplete: 'off',
          autoCorrect: false,
          returnKeyType: 'search',
        }}
        schema={typedCodeSchema}
        submitLabel="Find event"
        onSubmit={openEvent}
      />
    </TitledCard>
  );
}

function JoinedEvents() {
  const { data: joinedEvents, isError, refetch } = useListJoinedEventsQuery();
  if (isError)
    return (
      <LoadErrorState
        title="Your events couldn’t be loaded"
        onRetry={refetch}
      />
    );
  if (!joinedEvents) return <Skeleton heights={[96]} />;
  if (joinedEvents.length === 0) {
    return (
      <EmptyState
        icon="flag-checkered"
        title="No events yet"
        message="Enter the organiser’s code, and friends can follow you live on the day. Nobody can watch your training rides."
      />
    );
  }
  return (
    <>
      <SectionTitle title="Your events" />
      {joinedEvents.map((joinedEvent) => (
        <EventListItem key={joinedEvent.entry.id} {...joinedEvent} />
      ))}
    </>
  );
}

export function EventsScreen() {
  const { backend } = useServices();
  return (
    <Screen title="Events">
      {backend ? (
        <>
          <EventCodeCard />
          <JoinedEvents />
        </>
      ) : (
        <EmptyState
          icon="cloud-off-outline"
          tone="textMuted"
          title="Events are unavailable"
          message="This copy of Wheelwake isn’t connected to an event server. You can still record rides and read their reports."
        />
      )}
    </Screen>
  );
}
