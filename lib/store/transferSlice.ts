import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ExportProgress, ImportProgress } from '@/types/files';

export interface ProgressByKind {
  import: ImportProgress;
  export: ExportProgress;
}

export type TransferKind = keyof ProgressByKind;

const initialState: {
  progress: Partial<ProgressByKind>;
  isCancelled: Partial<Record<TransferKind, boolean>>;
} = { progress: {}, isCancelled: {} };

/** The latest import and export. They keep running when their screens close. */
export const transferSlice = createSlice({
  name: 'transfer',
  initialState,
  reducers: {
    setTransferProgress(
      state,
      { payload }: PayloadAction<Partial<ProgressByKind>>,
    ) {
      Object.assign(state.progress, payload);
    },
    cancelTransfer(state, { payload: kind }: PayloadAction<TransferKind>) {
      state.isCancelled[kind] = true;
    },
    resetTransfer(state, { payload: kind }: PayloadAction<TransferKind>) {
      if (state.progress[kind]?.status === 'running') return;
      delete state.progress[kind];
      delete state.isCancelled[kind];
    },
  },
  selectors: {
    selectIsCancelled: (state, kind: TransferKind) =>
      state.isCancelled[kind] === true,
    selectImportProgress: (state) => state.progress.import,
    selectExportProgress: (state) => state.progress.export,
  },
});

export const { setTransferProgress, cancelTransfer, resetTransfer } =
  transferSlice.actions;
export type TransferRootState = { transfer: typeof initialState };

export const { selectIsCancelled, selectImportProgress, selectExportProgress } =
  transferSlice.selectors;
