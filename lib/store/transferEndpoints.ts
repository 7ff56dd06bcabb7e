import type { BaseQueryApi } from '@reduxjs/toolkit/query/react';

import type { Services } from '@/lib/services';
import { api, createQueryFn } from '@/lib/store/api';
import {
  type ProgressByKind,
  resetTransfer,
  selectIsCancelled,
  setTransferProgress,
  type TransferKind,
  type TransferRootState,
} from '@/lib/store/transferSlice';
import type { RideExportRequest } from '@/lib/transfer/exportRide';
import type { JobControls } from '@/lib/transfer/TransferJob';

/** Connects a job to `transferSlice`. `createControls` discards the previous result. */
function createJobQueryFn<Kind extends TransferKind>(
  kind: Kind,
  runJob: (
    services: Services,
    createControls: () => JobControls<ProgressByKind[Kind]>,
  ) => Promise<void>,
) {
  return (_argument: void, queryApi: BaseQueryApi) => {
    const { dispatch, getState } = queryApi;
    function createControls(): JobControls<ProgressByKind[Kind]> {
      dispatch(resetTransfer(kind));
      return {
        isCancelled: () =>
          selectIsCancelled(getState() as TransferRootState, kind),
        onProgress: (progress) =>
          dispatch(setTransferProgress({ [kind]: progress })),
      };
    }
    return createQueryFn((services) => runJob(services, createControls))(
      undefined,
      queryApi,
    );
  };
}

export const {
  useImportFilesMutation,
  useExportRidesMutation,
  useValidateArchiveQuery,
  useShareArchiveMutation,
  useShareRideMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    importFiles: build.mutation<void, void>({
      queryFn: createJobQueryFn(
        'import',
        async ({ filePicker, transfer }, createControls) => {
          const files = await filePicker.pickFiles();
          if (files.length > 0)
            await transfer.importFiles(files, createControls());
        },
      ),
      invalidatesTags: ['Rides'],
    }),
    exportRides: build.mutation<void, void>({
      queryFn: createJobQueryFn(
        'export',
        async ({ transfer }, createControls) => {
          await transfer.exportRides(createControls());
        },
      ),
      // The ride count is outdated if an import is running.
      invalidatesTags: ['Rides'],
    }),
    validateArchive: build.query<boolean, string>({
      queryFn: createQueryFn(({ transfer }, key) =>
        transfer.validateArchive(key),
      ),
      providesTags: ['Rides'],
    }),
    shareArchive: build.mutation<void, string>({
      queryFn: createQueryFn(({ transfer }, key) => transfer.shareArchive(key)),
    }),
    shareRide: build.mutation<void, RideExportRequest>({
      queryFn: createQueryFn(({ transfer }, request) =>
        transfer.shareRide(request),
      ),
    }),
  }),
});
