import {
  createTrimPreview,
  type TrimPreview,
} from '@/lib/analysis/trimPreview';
import { api, createQueryFn } from '@/lib/store/api';
import type { TrimRange } from '@/types/report';
import type { Ride, RideWithReport } from '@/types/ride';

const PAGE_SIZE = 30;

type RideCursor = Pick<Ride, 'id' | 'startedAt'> | null;

export const {
  useListRidesInfiniteQuery,
  useCountRidesQuery,
  useGetRideQuery,
  useGetTrimPreviewQuery,
  useRenameRideMutation,
  useTrimRideMutation,
  useDeleteRideMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    listRides: build.infiniteQuery<Ride[], void, RideCursor>({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam(page) {
          const lastRide = page.at(PAGE_SIZE - 1);
          return lastRide && { id: lastRide.id, startedAt: lastRide.startedAt };
        },
      },
      queryFn: createQueryFn(({ rides }, { pageParam }) =>
        rides.listRides({ limit: PAGE_SIZE, before: pageParam ?? undefined }),
      ),
      providesTags: ['Rides'],
    }),
    countRides: build.query<number, void>({
      queryFn: createQueryFn(({ rides }) => rides.countRides()),
      providesTags: ['Rides'],
    }),
    getRide: build.query<RideWithReport | null, string>({
      queryFn: createQueryFn(({ rides }, rideId) =>
        rides.getRideWithReport(rideId),
      ),
      providesTags: ['Rides'],
    }),
    getTrimPreview: build.query<TrimPreview, string>({
      queryFn: createQueryFn(async ({ rides }, rideId) =>
        createTrimPreview(await rides.loadFixes(rideId)),
      ),
      // It holds the whole track, so it is released with its screen.
      keepUnusedDataFor: 0,
    }),
    renameRide: build.mutation<void, { rideId: string; name: string }>({
      queryFn: createQueryFn(({ rides }, { rideId, name }) =>
        rides.renameRide(rideId, name),
      ),
      invalidatesTags: ['Rides'],
    }),
    trimRide: build.mutation<void, { rideId: string; range: TrimRange }>({
      queryFn: createQueryFn(({ rides }, { rideId, range }) =>
        rides.trimRide(rideId, range),
      ),
      invalidatesTags: ['Rides'],
    }),
    deleteRide: build.mutation<void, string>({
      queryFn: createQueryFn(({ rides }, rideId) => rides.deleteRide(rideId)),
      invalidatesTags: ['Rides'],
    }),
  }),
});
