import { pageImageFailed, pageImageLoaded, pageImagesRetried } from '@/store/shareSlice';
import type { ActiveMeeting } from '../meeting/ActiveMeeting';
import type { AppServices } from '../services';
import type { Unsubscribe } from '../ValueStore';
import { getAuthorizationHeaders } from './authorization';
import { selectPageDownloadOrder } from './pageDownloadOrder';

const RETRY_DELAY_MS = 5000;

/** Downloads the shared pages in order of urgency, and deletes them when the meeting closes. */
export function startPageController(meeting: ActiveMeeting, { store, adapters }: AppServices): Unsubscribe[] {
  const headers = getAuthorizationHeaders(meeting.grant);
  const downloadsByPath = new Map<string, AbortController>();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function retryFailedDownloads(): void {
    store.dispatch(pageImagesRetried());
  }

  async function downloadImage(path: string): Promise<void> {
    const download = new AbortController();
    downloadsByPath.set(path, download);
    const request = { url: meeting.api.getUri({ url: path }), headers, signal: download.signal };
    const uri = await adapters.files.downloadImage(request).catch(() => null);
    if (download.signal.aborted) {
      return;
    }
    downloadsByPath.delete(path);
    store.dispatch(uri ? pageImageLoaded({ path, uri }) : pageImageFailed(path));
    if (!uri) {
      clearTimeout(retryTimer);
      retryTimer = setTimeout(retryFailedDownloads, RETRY_DELAY_MS);
    }
  }

  function abortDownloads(keptPaths: string[] = []): void {
    downloadsByPath.forEach((download, path) => {
      if (!keptPaths.includes(path)) {
        downloadsByPath.delete(path);
        download.abort();
      }
    });
  }

  function updateDownloads(): void {
    const { pageImages } = store.getState().share;
    const missingPaths = selectPageDownloadOrder(meeting.getState()).filter(
      (path) => (pageImages[path]?.status ?? 'retrying') === 'retrying',
    );
    abortDownloads(missingPaths);
    const [nextPath] = missingPaths;
    if (nextPath && !downloadsByPath.has(nextPath)) {
      void downloadImage(nextPath);
    }
    meeting.isDownloadingPage = nextPath !== undefined;
  }

  return [
    store.subscribe(updateDownloads),
    meeting.onStateChange(updateDownloads),
    meeting.socket.onConnect(() => {
      // After a change of network, a download on the old one would hang until the system's timeout.
      abortDownloads();
      retryFailedDownloads();
    }),
    () => {
      clearTimeout(retryTimer);
      abortDownloads();
      adapters.files.clearCache();
    },
  ];
}
