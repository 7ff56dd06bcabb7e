import { useUpdateLogQuery } from '@/lib/store/logEndpoints';

/** False from a change to rides until the end of the update that follows it. */
export function useIsLogUpToDate(): boolean {
  return useUpdateLogQuery(undefined, {
    selectFromResult: ({ data }) => ({
      isUpToDate: data?.pendingTaskCount === 0,
    }),
  }).isUpToDate;
}
