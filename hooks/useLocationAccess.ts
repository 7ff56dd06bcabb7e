import { useIsFocused } from '@react-navigation/native';

import { useGetLocationAccessQuery } from '@/lib/store/recordingEndpoints';
import type { LocationAccess } from '@/types/location';

const POLLING_INTERVAL_MS = 1500;

/** Polls, because switching location off in the quick settings sends the app no event. */
export function useLocationAccess(): LocationAccess | undefined {
  const pollingInterval = useIsFocused() ? POLLING_INTERVAL_MS : 0;
  return useGetLocationAccessQuery(undefined, {
    pollingInterval,
    skipPollingIfUnfocused: true,
    refetchOnFocus: true,
    selectFromResult: ({ data }) => ({ data }),
  }).data;
}
