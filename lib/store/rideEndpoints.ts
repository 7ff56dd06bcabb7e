import type { TrimPreview } from '@/lib/analysis/trimPreview';
import { api, createQueryFn } from '@/lib/store/api';
import type { TrimRange } from '@/types/report';
import type { RideWithReport } from '@/types/ride';

export const {
  useCountRidesQuery,
  useGetRideQuery,
  useGetTrimPreviewQuery,
  useRenameRideMutation,
  useTrimRideMutation,
  useSetRideExcludedMutation,
  useDeleteRideMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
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
      queryFn: createQueryFn(({ rides }, rideId) =>
        rides.getTrimPreview(rideId),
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
      queryFn: createQueryFn(async ({ rides, health }, { rideId, range }) => {
        await rides.trimRide(rideId, range);
        void health.flushSaveQueue();
      }),
      invalidatesTags: ['Rides'],
    }),
    setRideExcluded: build.mutation<
      void,
      { rideId: string; isExcluded: boolean }
    >({
      queryFn: createQueryFn(({ rides }, { rideId, isExcluded }) =>
        rides.setRideExcluded(rideId, isExcluded),
      ),
      invalidatesTags: ['Rides'],
    }),
    deleteRide: build.mutation<void, string>({
      queryFn: createQueryFn(async ({ rides, uploader }, rideId) => {
        await rides.deleteRide(rideId);
        // Erases the live track of an event ride.
        void uploader.flushUploadQueue();
      }),
      invalidatesTags: ['Rides'],
    }),
  }),
});
