import type { RideCursor } from '@/lib/database/finishedRides';
import type { Services } from '@/lib/services';
import { api, createQueryFn } from '@/lib/store/api';
import type {
  Attempt,
  DayRange,
  LogOverview,
  LogProgress,
  LogRide,
  PersonalBestHistory,
  RideAchievements,
  RideFilter,
  SegmentDetail,
  SegmentFilter,
  SegmentSummary,
  TrendPeriod,
  TrendPoint,
  TrendSubject,
  WeekTotals,
} from '@/types/log';

const PAGE_SIZE = 30;
/** Derived rows are withdrawn when rides change, and return at the end of the update. */
const DERIVED_TAGS = ['Rides', 'DerivedLog'] as const;

const OFFSET_PAGING = {
  initialPageParam: 0,
  getNextPageParam: (page: unknown[], _pages: unknown, offset: number) =>
    page.length === PAGE_SIZE ? offset + PAGE_SIZE : undefined,
};

const logApi = api.enhanceEndpoints({ addTagTypes: ['DerivedLog'] });

export const {
  useUpdateLogQuery,
  useGetLogOverviewQuery,
  useListRidesInfiniteQuery,
  useListWeeksQuery,
  useGetPersonalBestsQuery,
  useGetTrendQuery,
  useListSegmentsInfiniteQuery,
  useGetClimbQuery,
  useListAttemptsInfiniteQuery,
  useGetRideAchievementsQuery,
  useRenameClimbMutation,
} = logApi.injectEndpoints({
  endpoints: (build) => ({
    /** While subscribed, updates the log after each change to rides, and streams the progress. */
    updateLog: build.query<LogProgress | null, void>({
      // Not awaited: a pending query would delay every invalidation.
      queryFn: createQueryFn<LogProgress | null>(async ({ log }) => {
        void log.updateLog();
        return null;
      }),
      providesTags: ['Rides'],
      async onCacheEntryAdded(
        _,
        { extra, dispatch, updateCachedData, cacheEntryRemoved },
      ) {
        const unsubscribe = (extra as Services).log.subscribe((progress) => {
          updateCachedData(() => progress);
          if (progress.pendingTaskCount === 0)
            dispatch(logApi.util.invalidateTags(['DerivedLog']));
        });
        await cacheEntryRemoved;
        unsubscribe();
      },
    }),
    getLogOverview: build.query<LogOverview, void>({
      queryFn: createQueryFn(({ log }) => log.getOverview()),
      providesTags: ['Rides'],
    }),
    listRides: build.infiniteQuery<LogRide[], RideFilter, RideCursor | null>({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam(page) {
          const lastRide = page.at(PAGE_SIZE - 1);
          return lastRide && { id: lastRide.id, startedAt: lastRide.startedAt };
        },
      },
      queryFn: createQueryFn(({ log }, { queryArg, pageParam }) =>
        log.listRides({
          ...queryArg,
          limit: PAGE_SIZE,
          before: pageParam ?? undefined,
        }),
      ),
      providesTags: DERIVED_TAGS,
    }),
    listWeeks: build.query<WeekTotals[], DayRange>({
      queryFn: createQueryFn(({ log }, days) => log.listWeeks(days)),
      // An update recomputes the summaries of another analysis version.
      providesTags: DERIVED_TAGS,
    }),
    getPersonalBests: build.query<PersonalBestHistory[] | null, void>({
      queryFn: createQueryFn(({ log }) => log.getPersonalBests()),
      providesTags: DERIVED_TAGS,
    }),
    getTrend: build.query<
      TrendPoint[] | null,
      TrendSubject & { period: TrendPeriod }
    >({
      queryFn: createQueryFn(({ log }, subject) => log.getTrend(subject)),
      providesTags: DERIVED_TAGS,
    }),
    listSegments: build.infiniteQuery<SegmentSummary[], SegmentFilter, number>({
      infiniteQueryOptions: OFFSET_PAGING,
      queryFn: createQueryFn(({ log }, { queryArg, pageParam: offset }) =>
        log.listSegments({ ...queryArg, limit: PAGE_SIZE, offset }),
      ),
      providesTags: DERIVED_TAGS,
    }),
    getClimb: build.query<SegmentDetail | null, string>({
      queryFn: createQueryFn(({ log }, climbId) => log.getClimb(climbId)),
      providesTags: DERIVED_TAGS,
    }),
    listAttempts: build.infiniteQuery<Attempt[], string, number>({
      infiniteQueryOptions: OFFSET_PAGING,
      queryFn: createQueryFn(
        ({ log }, { queryArg: segmentId, pageParam: offset }) =>
          log.listAttempts({ segmentId, limit: PAGE_SIZE, offset }),
      ),
      providesTags: DERIVED_TAGS,
    }),
    getRideAchievements: build.query<RideAchievements, string>({
      queryFn: createQueryFn(({ log }, rideId) =>
        log.getRideAchievements(rideId),
      ),
      providesTags: DERIVED_TAGS,
    }),
    renameClimb: build.mutation<void, { climbId: string; name: string }>({
      queryFn: createQueryFn(({ log }, { climbId, name }) =>
        log.renameClimb(climbId, name),
      ),
      invalidatesTags: ['Rides'],
    }),
  }),
});
