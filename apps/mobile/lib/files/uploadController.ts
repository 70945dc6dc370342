import { AppError, selectSelf, type MeetingState } from '@xinglin/protocol';
import { isUploadPending, uploadChanged, type Upload } from '@/store/shareSlice';
import { playHaptic } from '../haptics';
import type { ActiveMeeting } from '../meeting/ActiveMeeting';
import type { AppServices } from '../services';
import { selectOwnItems } from '../share/shareSelectors';
import type { Unsubscribe } from '../ValueStore';
import { getAuthorizationHeaders } from './authorization';
import { shareCurrentFile } from './shareCurrentFile';
import { TusClient } from './TusClient';
import { selectNextUpload } from './uploadProgress';

/** Finishing the upload would then start a share, or reach a room, that the user did not choose. */
function hasLostDestination(upload: Upload, previous: MeetingState, current: MeetingState): boolean {
  const hasItem = (state: MeetingState): boolean => selectOwnItems(state).some(({ id }) => id === upload.id);
  const hasShareEnded = selectOwnItems(previous).length > 0 && previous.share?.id !== current.share?.id;
  return (
    hasShareEnded || (hasItem(previous) && !hasItem(current)) || selectSelf(current).roomId !== upload.roomId
  );
}

function getChangesAfterFile({ files, fileIndex }: Upload): Partial<Upload> {
  return fileIndex + 1 < files.length
    ? { status: 'queued', fileIndex: fileIndex + 1, sentBytes: 0 }
    : { status: 'shared' };
}

/** Sends one file at a time, so that the first appears as early as the link allows. */
export function startUploadController(
  meeting: ActiveMeeting,
  { store, adapters }: AppServices,
): Unsubscribe[] {
  const headers = getAuthorizationHeaders(meeting.grant);
  const client = new TusClient({ api: meeting.api, headers, sendChunk: adapters.files.sendChunk });
  let running: { upload: Upload; abortController: AbortController } | undefined;
  let previousState = meeting.getState();

  function startUpload(upload: Upload): void {
    running = { upload, abortController: new AbortController() };
    const { signal } = running.abortController;
    function reportChange(changes: Partial<Upload>): void {
      if (!signal.aborted) {
        store.dispatch(uploadChanged({ id: upload.id, changes }));
      }
    }
    shareCurrentFile({ meeting, client, signal, reportChange }, upload).then(
      () => reportChange(getChangesAfterFile(upload)),
      (error: unknown) => {
        const errorCode = error instanceof AppError ? error.code : 'internal_error';
        reportChange({ status: 'failed', errorCode });
      },
    );
  }

  function discardCurrentFile({ fileIds, fileIndex }: Upload): void {
    const fileId = fileIds[fileIndex];
    if (fileId) {
      // The server removes an abandoned upload by itself too.
      client.deleteUpload(fileId).catch(() => undefined);
    }
  }

  function advanceQueue(): void {
    const { uploads } = store.getState().share;
    if (running) {
      const upload = uploads.find(({ id }) => id === running?.upload.id);
      if (upload && isUploadPending(upload) && upload.status !== 'queued') {
        running.upload = upload;
        return;
      }
      running.abortController.abort();
      if (!upload) {
        discardCurrentFile(running.upload);
      } else if (upload.status === 'failed') {
        playHaptic('actionFailed');
      }
      running = undefined;
    }
    const nextUpload = selectNextUpload(uploads);
    if (nextUpload) {
      startUpload(nextUpload);
    }
  }

  function pauseUploadsWithoutDestination(): void {
    const state = meeting.getState();
    // The queued ones first, because pausing the running upload starts the next.
    const pendingUploads = store
      .getState()
      .share.uploads.filter(isUploadPending)
      .sort((first, second) => Number(second.status === 'queued') - Number(first.status === 'queued'));
    for (const upload of pendingUploads) {
      if (hasLostDestination(upload, previousState, state)) {
        store.dispatch(uploadChanged({ id: upload.id, changes: { status: 'paused' } }));
      }
    }
    previousState = state;
  }

  return [
    store.subscribe(advanceQueue),
    meeting.onStateChange(pauseUploadsWithoutDestination),
    () => running?.abortController.abort(),
  ];
}
