import { createCourseView } from '@/lib/analysis/course/courseView';
import type { ShareMode } from '@/lib/contracts/entry';
import type { CourseKey } from '@/lib/database/eventQueries';
import type { EventService } from '@/lib/live/eventService';
import { api, createQueryFn } from '@/lib/store/api';
import type { CourseView } from '@/types/course';
import type { EventDetails, JoinedEvent } from '@/types/live';

/** A mutation that is one call on the event service. */
const defineAction = <Argument, Result>(
  callService: (events: EventService, argument: Argument) => Promise<Result>,
) => ({
  queryFn: createQueryFn<Result, Argument>(({ events }, argument) =>
    callService(events, argument),
  ),
  invalidatesTags: ['Events' as const],
});

export const {
  useListJoinedEventsQuery,
  useGetEventQuery,
  useGetCourseViewQuery,
  useLookUpEventMutation,
  useClaimBibMutation,
  useSetShareModeMutation,
  useShareLinkMutation,
  useRevokeShareKeyMutation,
  useLeaveEventMutation,
  useRefreshEntryMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    listJoinedEvents: build.query<JoinedEvent[], void>({
      queryFn: createQueryFn(({ events }) => events.listJoinedEvents()),
      providesTags: ['Events'],
    }),
    getEvent: build.query<EventDetails | null, string>({
      queryFn: createQueryFn(({ events }, code) => events.getEvent(code)),
      providesTags: ['Events'],
    }),
    getCourseView: build.query<CourseView & { elevGainM: number }, CourseKey>({
      queryFn: createQueryFn(async ({ events }, key) => {
        const course = await events.getCourse(key);
        return { ...createCourseView(course), elevGainM: course.elevGainM };
      }),
    }),
    lookUpEvent: build.mutation<string, string>(
      defineAction((events, code) => events.lookUpEvent(code)),
    ),
    claimBib: build.mutation<string, Parameters<EventService['claimBib']>[0]>(
      defineAction((events, claim) => events.claimBib(claim)),
    ),
    setShareMode: build.mutation<
      void,
      { entryId: string; shareMode: ShareMode; team?: string }
    >(
      defineAction((events, { entryId, shareMode, team }) =>
        events.setShareMode(entryId, shareMode, team),
      ),
    ),
    shareLink: build.mutation<void, string>(
      defineAction((events, entryId) => events.shareLink(entryId)),
    ),
    revokeShareKey: build.mutation<void, string>(
      defineAction((events, entryId) => events.revokeShareKey(entryId)),
    ),
    leaveEvent: build.mutation<void, string>(
      defineAction((events, entryId) => events.leaveEvent(entryId)),
    ),
    refreshEntry: build.mutation<void, string>(
      defineAction((events, entryId) => events.refreshEntry(entryId)),
    ),
  }),
});
