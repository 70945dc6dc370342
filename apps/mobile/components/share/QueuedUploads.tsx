import type { ReactElement } from 'react';
import { AppText } from '@/components/ui';
import { useAppSelector } from '@/hooks/useStore';
import { getUploadTitle } from '@/lib/files/uploadProgress';
import { t } from '@/lib/i18n';
import type { Upload } from '@/store/shareSlice';
import { UploadBanner } from './UploadBanner';

function useQueuedUploads(): Upload[] {
  return useAppSelector((state) => state.share.uploads).filter(({ status }) => status === 'queued');
}

/** The whole queue in one line, because a banner for each upload leaves a phone no room for the shared page. */
export function QueuedUploadSummary(): ReactElement | null {
  const titles = useQueuedUploads().map(getUploadTitle);
  if (titles.length === 0) {
    return null;
  }
  return (
    <AppText variant="caption" color="callText" numberOfLines={1} isCentered>
      {[t('files.queued'), ...titles].join(' · ')}
    </AppText>
  );
}

/** The queue in the share sheet, where each upload can be cancelled. */
export function QueuedUploadList(): ReactElement[] {
  return useQueuedUploads().map((upload) => <UploadBanner key={upload.id} upload={upload} />);
}
