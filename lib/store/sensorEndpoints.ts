import { api, createQueryFn } from '@/lib/store/api';
import type { BluetoothState } from '@/types/sensors';

export const { useRequestBluetoothPermissionQuery, useGetBluetoothStateQuery } =
  api.injectEndpoints({
    endpoints: (build) => ({
      requestBluetoothPermission: build.query<void, void>({
        queryFn: createQueryFn(({ bluetooth }) =>
          bluetooth.requestPermission(),
        ),
        keepUnusedDataFor: 0,
      }),
      getBluetoothState: build.query<BluetoothState, void>({
        queryFn: createQueryFn(({ bluetooth }) => bluetooth.getState()),
        keepUnusedDataFor: 0,
      }),
    }),
  });
