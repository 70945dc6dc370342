import { AppError } from '@xinglin/protocol';
import { useEffect, useRef, useState } from 'react';
import { useServices } from '@/context/ServicesContext';
import { getErrorMessage } from '@/lib/errorMessages';
import { t } from '@/lib/i18n';
import { getVideoFileName } from '@/lib/recordings/recordingText';
import { showToast } from '@/lib/toasts';
import { fetchRecording } from './queries/recordings';

export interface RecordingShare {
  /** The downloaded fraction, or `null` when no share is running. */
  progress: number | null;
  startShare: () => void;
  cancelShare: () => void;
}

/** Downloads a recording and opens the system share sheet. Unmounting cancels the download. */
export function useRecordingShare(recordingId: string): RecordingShare {
  const { account, adapters } = useServices();
  const [progress, setProgress] = useState<number | null>(null);
  const abortControllerRef = useRef<AbortController | null>(null);
  useEffect(() => () => abortControllerRef.current?.abort(), []);

  async function shareRecording(signal: AbortSignal): Promise<void> {
    // The URL in the list may have expired.
    const { fileUrl, byteCount, ...recording } = await fetchRecording(account.api, recordingId);
    if (fileUrl && byteCount) {
      await adapters.recordings.shareVideo({
        url: fileUrl,
        fileName: getVideoFileName(recording),
        signal,
        onProgress: (downloadedByteCount) => setProgress(downloadedByteCount / byteCount),
      });
    }
  }

  function startShare(): void {
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    setProgress(0);
    shareRecording(signal)
      .catch((error: unknown) => {
        if (!signal.aborted) {
          showToast(
            error instanceof AppError ? getErrorMessage(error) : t('recordings.shareFailed'),
            'danger',
          );
        }
      })
      .finally(() => setProgress(null));
  }

  return { progress, startShare, cancelShare: () => abortControllerRef.current?.abort() };
}
