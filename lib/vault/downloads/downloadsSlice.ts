import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { sessionReset } from '@/lib/session/sessionSlice';

export interface DownloadFile {
  displayName: string;
  mimeType: string;
  /** Null if unknown. */
  sizeBytes: number | null;
}

export type DownloadPrompt = { id: string; host: string } & (
  | { status: 'connecting' }
  /** `host` serves the file over plain HTTP only. */
  | { status: 'httpWarning' }
  | { status: 'ready'; file: DownloadFile }
);

export interface RunningDownload {
  id: string;
  file: DownloadFile;
  receivedBytes: number;
}

const initialState: { prompt: DownloadPrompt | null; running: RunningDownload[] } = {
  prompt: null,
  running: [],
};

export const downloadsSlice = createSlice({
  name: 'downloads',
  initialState,
  reducers: {
    promptChanged(downloads, action: PayloadAction<DownloadPrompt>) {
      downloads.prompt = action.payload;
    },
    downloadStarted(downloads, action: PayloadAction<Pick<RunningDownload, 'id' | 'file'>>) {
      downloads.prompt = null;
      downloads.running.push({ ...action.payload, receivedBytes: 0 });
    },
    downloadProgressed(
      downloads,
      { payload }: PayloadAction<Pick<RunningDownload, 'id' | 'receivedBytes'>>,
    ) {
      const download = downloads.running.find(({ id }) => id === payload.id);
      if (download) download.receivedBytes = payload.receivedBytes;
    },
    downloadEnded(downloads, { payload: downloadId }: PayloadAction<string>) {
      if (downloads.prompt?.id === downloadId) downloads.prompt = null;
      downloads.running = downloads.running.filter(({ id }) => id !== downloadId);
    },
  },
  extraReducers: (builder) => {
    builder.addCase(sessionReset, () => initialState);
  },
  selectors: {
    selectDownloadPrompt: (downloads) => downloads.prompt,
    selectRunningDownloads: (downloads) => downloads.running,
    selectIsDownloading: (downloads) => downloads.running.length > 0,
  },
});

export const { promptChanged, downloadStarted, downloadProgressed, downloadEnded } =
  downloadsSlice.actions;

export const { selectDownloadPrompt, selectRunningDownloads, selectIsDownloading } =
  downloadsSlice.selectors;
