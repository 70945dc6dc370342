import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { ErrorCode } from '@xinglin/protocol';
import type { PickedFile } from '@/lib/files/adapters';
import { meetingClosed, meetingOpened } from './meetingActions';

const PENDING_STATUSES = ['queued', 'uploading', 'reconnecting', 'processing'] as const;

/** The files of one share item, on their way to the room. */
export interface Upload {
  /** Becomes the ID of the share item. */
  id: string;
  roomId: string | null;
  files: PickedFile[];
  /** The server's ID for each file whose transfer has begun. */
  fileIds: string[];
  /** Set if it was queued behind another upload, which the room may be discussing when this one finishes. */
  keepsActiveItem: boolean;
  status: (typeof PENDING_STATUSES)[number] | 'paused' | 'failed' | 'shared';
  /** The file in progress, to which `sentBytes` and `errorCode` refer. */
  fileIndex: number;
  sentBytes: number;
  errorCode?: ErrorCode;
}

export type PageImage =
  { status: 'loaded'; uri: string } | { status: 'failed' | 'retrying'; uri?: undefined };

interface ShareSliceState {
  uploads: Upload[];
  /** By URL path. */
  pageImages: Record<string, PageImage>;
  /** The share that this device shows full screen. The next share starts at the normal size. */
  fullScreenShareId: string | null;
}

const initialState: ShareSliceState = { uploads: [], pageImages: {}, fullScreenShareId: null };

export function isUploadPending({ status }: Upload): boolean {
  return PENDING_STATUSES.some((pendingStatus) => pendingStatus === status);
}

const shareSlice = createSlice({
  name: 'share',
  initialState,
  reducers: {
    uploadQueued(state, { payload }: PayloadAction<Pick<Upload, 'id' | 'roomId' | 'files' | 'fileIds'>>) {
      state.uploads = state.uploads.filter(({ id }) => id !== payload.id);
      state.uploads.push({
        ...payload,
        keepsActiveItem: state.uploads.some(isUploadPending),
        status: 'queued',
        fileIndex: 0,
        sentBytes: 0,
        errorCode: undefined,
      });
    },
    uploadChanged(state, { payload }: PayloadAction<{ id: string; changes: Partial<Upload> }>) {
      state.uploads = state.uploads.map((upload) =>
        upload.id === payload.id ? { ...upload, ...payload.changes } : upload,
      );
    },
    uploadRemoved(state, action: PayloadAction<string>) {
      state.uploads = state.uploads.filter(({ id }) => id !== action.payload);
    },
    pageImageLoaded(state, { payload }: PayloadAction<{ path: string; uri: string }>) {
      state.pageImages[payload.path] = { status: 'loaded', uri: payload.uri };
    },
    pageImageFailed(state, action: PayloadAction<string>) {
      state.pageImages[action.payload] = { status: 'failed' };
    },
    fullScreenShareChanged(state, action: PayloadAction<string | null>) {
      state.fullScreenShareId = action.payload;
    },
    pageImagesRetried(state) {
      for (const image of Object.values(state.pageImages)) {
        if (image.status === 'failed') {
          image.status = 'retrying';
        }
      }
    },
  },
  extraReducers: (builder) => builder.addMatcher(isAnyOf(meetingOpened, meetingClosed), () => initialState),
});

export const {
  uploadQueued,
  uploadChanged,
  uploadRemoved,
  pageImageLoaded,
  pageImageFailed,
  pageImagesRetried,
  fullScreenShareChanged,
} = shareSlice.actions;
export const shareReducer = shareSlice.reducer;
