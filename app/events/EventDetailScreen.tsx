import { useEffect } from 'react';
import { StyleSheet } from 'react-native';

import { ConflictNotice } from '@/app/account/AccountNotices';
import { ClaimBibDialog } from '@/app/events/ClaimBibDialog';
import { CourseCards } from '@/app/events/CourseCards';
import { EventSummaryCard } from '@/app/events/EventSummaryCard';
import { describeSharing, RIDE_TEXTS } from '@/app/events/eventTexts';
import { LeaveEventDialog } from '@/app/events/LeaveEventDialog';
import { SharingControls } from '@/app/events/SharingControls';
import { useStartRide } from '@/app/ride/useStartRide';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { TitledCard } from '@/components/ui/Card';
import { LoadErrorState } from '@/components/ui/EmptyState';
import { FailureNotice, Notice } from '@/components/ui/Notice';
import { Row, RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { useFailureDialog } from '@/components/ui/useFailureDialog';
import { useAction } from '@/hooks/useAction';
import { useDialog } from '@/hooks/useDialog';
import { useServices } from '@/hooks/useServices';
import {
  useGetCourseViewQuery,
  useGetEventQuery,
  useLeaveEventMutation,
  useListJoinedEventsQuery,
  useRefreshEntryMutation,
} from '@/lib/store/eventEndpoints';
import type { EntryStatus, EventDetails } from '@/types/live';
import type { StackScreenProps } from '@/types/navigation';

export function EventDetailScreen({
  navigation,
  route,
}: StackScreenProps<'EventDetail'>) {
  const { eventCode } = route.params;
  const eventQuery = useGetEventQuery(eventCode);
  const joinedQuery = useListJoinedEventsQuery();
  const event = eventQuery.currentData;

  if (event && joinedQuery.data) {
    const joined = joinedQuery.data.find(
      (item) => item.event.code === eventCode,
    );
    return (
      <EventDetail
        event={event}
        entry={joined?.entry}
        onBack={navigation.goBack}
      />
    );
  }
  return (
    <Screen title="Event" onBack={navigation.goBack}>
      {eventQuery.isError || joinedQuery.isError || event === null ? (
        <LoadErrorState
          title="This event couldn’t be opened"
          onRetry={() =>
            [eventQuery, joinedQuery].forEach((query) => query.refetch())
          }
        />
      ) : (
        <Skeleton heights={[130, 280, 220]} />
      )}
    </Screen>
  );
}

interface EventDetailProps {
  event: EventDetails;
  entry?: EntryStatus;
  onBack: () => void;
}

function EventDetail({ event, entry, onBack }: EventDetailProps) {
  const { id, code, courseVersion } = event;
  const activeEntry = entry?.state === 'active' ? entry : undefined;
  const eventEntryId = activeEntry?.id;
  const { clock } = useServices();
  const { showDialog } = useDialog();
  const courseQuery = useGetCourseViewQuery({ id, code, courseVersion });
  const [refreshEntry] = useRefreshEntryMutation();
  const [leaveEvent] = useLeaveEventMutation();
  const { runAction } = useAction(
    useFailureDialog({ title: 'The event wasn’t removed' }),
  );
  const { startRide, isStarting, failureMessage } = useStartRide({
    eventEntryId,
    name: event.name,
  });

  useEffect(() => {
    if (eventEntryId) void refreshEntry(eventEntryId);
  }, [eventEntryId, refreshEntry]);

  const view = courseQuery.currentData;
  const isOver = clock.now() >= event.startDeadline;
  const closedStatus = entry && !activeEntry && describeSharing(entry);
  const hasUnsentRide = activeEntry?.rides.some(
    ({ state, endReason }) =>
      endReason && (state === 'starting' || state === 'sharing'),
  );

  function getMainAction(): ButtonProps | null {
    if (isOver || entry?.state === 'leaving' || entry?.state === 'eventDeleted')
      return null;
    return activeEntry
      ? {
          label: 'Start event ride',
          icon: 'play',
          isBusy: isStarting,
          onPress: startRide,
        }
      : {
          label: 'Claim bib',
          icon: 'ticket-confirmation-outline',
          onPress: () => showDialog(<ClaimBibDialog event={event} />),
        };
  }
  const mainAction = getMainAction();

  return (
    <Screen
      title="Event"
      onBack={onBack}
      footer={
        mainAction && (
          <Button {...mainAction} variant="main" style={styles.mainAction} />
        )
      }
    >
      <ConflictNotice eventCode={code} />
      <FailureNotice title="The ride didn’t start" message={failureMessage} />
      {closedStatus && <Notice {...closedStatus} />}
      {isOver && !closedStatus && <Notice {...RIDE_TEXTS.eventOver} />}
      {hasUnsentRide && (
        <Notice
          {...RIDE_TEXTS.delayed}
          title="Your ride isn’t fully sent yet"
        />
      )}
      <EventSummaryCard
        event={event}
        entry={activeEntry}
        elevGainM={view?.elevationSeries ? view.elevGainM : null}
      />
      {activeEntry && (
        <TitledCard title="Who can watch" icon="eye-outline">
          <SharingControls event={event} entry={activeEntry} />
        </TitledCard>
      )}
      {view && <CourseCards event={event} view={view} />}
      {courseQuery.isFetching && <Skeleton heights={[280, 220]} />}
      {courseQuery.isError && (
        <LoadErrorState
          title="The course couldn’t be opened"
          onRetry={courseQuery.refetch}
        />
      )}
      {entry && entry.state !== 'leaving' && (
        <RowGroup>
          {activeEntry ? (
            <Row
              icon="exit-run"
              label="Leave event"
              isDestructive
              onPress={() => showDialog(<LeaveEventDialog entry={entry} />)}
            />
          ) : (
            <Row
              icon="trash-can-outline"
              label="Remove from your events"
              isDestructive
              onPress={() =>
                runAction(() => leaveEvent(entry.id).unwrap().then(onBack))
              }
            />
          )}
        </RowGroup>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  mainAction: { flex: 1 },
});
