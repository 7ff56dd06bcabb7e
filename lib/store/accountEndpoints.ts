import type { Services } from '@/lib/services';
import { api, createQueryFn } from '@/lib/store/api';
import type { AccountStatus } from '@/types/account';
import type { BackupStatus } from '@/types/backup';

/** A restore reports each ride, and each read of its status counts them all. */
const BACKUP_REFRESH_DELAY_MS = 200;

interface StatusSource<Status> {
  getStatus(): Promise<Status>;
  subscribe(listener: () => void): () => void;
}

interface CacheEntry<Status> {
  extra: unknown;
  cacheEntryRemoved: Promise<void>;
  updateCachedData(getStatus: () => Status): unknown;
}

/** A query that follows a service. It uses no tag, since RTK Query delays those during any mutation, such as an import. */
const defineStatusQuery = <Status>(
  getSource: (services: Services) => StatusSource<Status>,
  refreshDelayMs = 0,
) => ({
  queryFn: createQueryFn((services) => getSource(services).getStatus()),
  async onCacheEntryAdded(_argument: void, entry: CacheEntry<Status>) {
    const source = getSource(entry.extra as Services);
    let timer: ReturnType<typeof setTimeout> | undefined;
    function refreshStatus() {
      timer = undefined;
      source
        .getStatus()
        .then((status) => entry.updateCachedData(() => status), console.warn);
    }
    const unsubscribe = source.subscribe(() => {
      timer ??= setTimeout(refreshStatus, refreshDelayMs);
    });
    await entry.cacheEntryRemoved;
    unsubscribe();
    clearTimeout(timer);
  },
});

// The commands are no mutations: one can wait for the rider for minutes, and would delay every tag meanwhile.
export const { useGetAccountStatusQuery, useGetBackupStatusQuery } =
  api.injectEndpoints({
    endpoints: (build) => ({
      getAccountStatus: build.query<AccountStatus, void>(
        defineStatusQuery(({ account }) => account),
      ),
      getBackupStatus: build.query<BackupStatus, void>({
        ...defineStatusQuery(({ backup }) => backup, BACKUP_REFRESH_DELAY_MS),
        providesTags: ['Rides', 'Profile'],
      }),
    }),
  });
