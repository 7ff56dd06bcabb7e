import { api, createQueryFn } from '@/lib/store/api';
import type { HealthSettings, WorkoutStatus } from '@/types/health';

// Saves are not mutations: a pending one would hold back every invalidation while the health store works.
export const { useGetHealthSettingsQuery, useGetWorkoutStatusQuery } =
  api.injectEndpoints({
    endpoints: (build) => ({
      getHealthSettings: build.query<HealthSettings, void>({
        queryFn: createQueryFn(({ health }) => health.getSettings()),
        providesTags: ['Health'],
      }),
      getWorkoutStatus: build.query<WorkoutStatus, string>({
        queryFn: createQueryFn(({ health }, rideId) =>
          health.getWorkoutStatus(rideId),
        ),
        providesTags: ['Health', 'Rides'],
      }),
    }),
  });
