import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ActiveRide } from '@/types/ride';

const initialState: { activeRide: ActiveRide | null } = { activeRide: null };

/** A mirror of the recorder, which also runs when there is no store. */
export const recordingSlice = createSlice({
  name: 'recording',
  initialState,
  reducers: {
    setActiveRide: (_state, action: PayloadAction<ActiveRide | null>) => ({
      activeRide: action.payload,
    }),
  },
  selectors: {
    selectActiveRide: (state) => state.activeRide,
    selectHasActiveRide: (state) => state.activeRide !== null,
  },
});

export const { setActiveRide } = recordingSlice.actions;
export const { selectActiveRide, selectHasActiveRide } =
  recordingSlice.selectors;
