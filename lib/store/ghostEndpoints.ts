import type {
  CandidateCursor,
  CandidateFilter,
  GhostCandidate,
} from '@/lib/ghost/candidates';
import type { RidePair } from '@/lib/ghost/ghostService';
import { api, createQueryFn } from '@/lib/store/api';
import type { GhostComparison } from '@/types/ghost';

const PAGE_SIZE = 30;

export const {
  useListGhostCandidatesInfiniteQuery,
  useGetGhostComparisonQuery,
} = api.injectEndpoints({
  endpoints: (build) => ({
    listGhostCandidates: build.infiniteQuery<
      GhostCandidate[],
      CandidateFilter,
      CandidateCursor | null
    >({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam(page) {
          const last = page.at(PAGE_SIZE - 1);
          return (
            last && {
              before: { id: last.ride.id, startedAt: last.ride.startedAt },
              isNearby: last.isNearby,
            }
          );
        },
      },
      queryFn: createQueryFn(({ ghosts }, { queryArg, pageParam }) =>
        ghosts.listCandidates(queryArg, PAGE_SIZE, pageParam ?? undefined),
      ),
      providesTags: ['Rides'],
    }),
    getGhostComparison: build.query<GhostComparison | null, RidePair>({
      queryFn: createQueryFn(({ ghosts }, pair) => ghosts.getComparison(pair)),
      providesTags: ['Rides'],
    }),
  }),
});
