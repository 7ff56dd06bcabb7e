import { api, createQueryFn } from '@/lib/store/api';
import type { LocationAccess } from '@/types/location';

export const {
  useRestoreRideQuery,
  useGetLocationAccessQuery,
  useRequestLocationAccessMutation,
  useFinishRideMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    restoreRide: build.query<unknown, void>({
      queryFn: createQueryFn(({ recorder }) => recorder.restoreRide()),
    }),
    getLocationAccess: build.query<LocationAccess, void>({
      queryFn: createQueryFn(({ location }) => location.getAccess()),
      providesTags: ['LocationAccess'],
    }),
    requestLocationAccess: build.mutation<LocationAccess, void>({
      queryFn: createQueryFn(({ location }) => location.requestAccess()),
      invalidatesTags: ['LocationAccess'],
    }),
    finishRide: build.mutation<string, void>({
      queryFn: createQueryFn(({ recorder }) => recorder.finishRide()),
      invalidatesTags: ['Rides'],
    }),
  }),
});
