import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { z } from 'zod';

import { api, createQueryFn } from '@/lib/store/api';
import { getDefaultUnits } from '@/lib/text/defaultUnits';
import type { Appearance, Profile, RiderSetup } from '@/types/profile';

const APPEARANCE_KEY = 'appearance';
const appearanceSchema = z.enum(['system', 'light', 'dark']).catch('system');

const settingsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getProfile: build.query<Profile, void>({
      queryFn: createQueryFn(({ profile }) =>
        profile.getProfile(getDefaultUnits(getLocales()[0])),
      ),
      providesTags: ['Profile'],
    }),
    updateProfile: build.mutation<
      unknown,
      Partial<RiderSetup & Pick<Profile, 'units'>>
    >({
      queryFn: createQueryFn(({ profile }, changes) =>
        profile.updateProfile(changes),
      ),
      invalidatesTags: ['Profile', 'Rides'],
    }),
    applySetupToPastRides: build.mutation<unknown, Partial<RiderSetup>>({
      queryFn: createQueryFn(({ profile }, changes) =>
        profile.applySetupToPastRides(changes),
      ),
      invalidatesTags: ['Rides'],
    }),
    getAppearance: build.query<Appearance, void>({
      queryFn: createQueryFn(async () =>
        appearanceSchema.parse(await AsyncStorage.getItem(APPEARANCE_KEY)),
      ),
      providesTags: ['Appearance'],
    }),
    setAppearance: build.mutation<void, Appearance>({
      queryFn: createQueryFn((_services, appearance) =>
        AsyncStorage.setItem(APPEARANCE_KEY, appearance),
      ),
      invalidatesTags: ['Appearance'],
    }),
  }),
});

export const {
  useGetProfileQuery,
  useUpdateProfileMutation,
  useApplySetupToPastRidesMutation,
  useGetAppearanceQuery,
  useSetAppearanceMutation,
} = settingsApi;

const selectProfileQuery = settingsApi.endpoints.getProfile.select();

export const selectProfile = (
  state: Parameters<typeof selectProfileQuery>[0],
) => selectProfileQuery(state).data;
