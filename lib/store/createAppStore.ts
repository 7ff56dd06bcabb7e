import { combineSlices, configureStore } from '@reduxjs/toolkit';

import type { Services } from '@/lib/services';
import { api } from '@/lib/store/api';
import { recordingSlice, setActiveRide } from '@/lib/store/recordingSlice';
import { transferSlice } from '@/lib/store/transferSlice';

export function createAppStore(services: Services) {
  return configureStore({
    reducer: combineSlices(api, recordingSlice, transferSlice),
    middleware: (getDefaultMiddleware) =>
      // The development checks walk every cached report on each fix.
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware),
    // The default, an animation frame, adds the render of a query's result to a frame of a gesture.
    enhancers: (getDefaultEnhancers) =>
      getDefaultEnhancers({ autoBatch: { type: 'timer', timeout: 0 } }),
  });
}

export type AppStore = ReturnType<typeof createAppStore>;

/** Keeps `store` up to date with the services, until the returned function is called. */
export function connectStore(
  store: AppStore,
  { backup, recorder, uploader, health }: Services,
): () => void {
  store.dispatch(setActiveRide(recorder.getActiveRide()));
  const subscriptions = [
    recorder.subscribe((activeRide) =>
      store.dispatch(setActiveRide(activeRide)),
    ),
    backup.subscribe(({ hasChangedLocalData }) => {
      if (!hasChangedLocalData) return;
      store.dispatch(api.util.invalidateTags(['Rides', 'Profile']));
    }),
    uploader.subscribe(() =>
      store.dispatch(api.util.invalidateTags(['Events'])),
    ),
    health.subscribe(() => store.dispatch(api.util.invalidateTags(['Health']))),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
