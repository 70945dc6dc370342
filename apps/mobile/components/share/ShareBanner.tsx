import type { ReactElement } from 'react';
import { useAppSelector } from '@/hooks/useStore';
import { QueuedUploadSummary } from './QueuedUploads';
import { TakeOverBanner } from './TakeOver';
import { UploadBanner } from './UploadBanner';

export function ShareBanner(): ReactElement {
  const uploads = useAppSelector((state) => state.share.uploads).filter(
    ({ status }) => status !== 'queued' && status !== 'shared',
  );
  return (
    <>
      <TakeOverBanner />
      {uploads.map((upload) => (
        <UploadBanner key={upload.id} upload={upload} />
      ))}
      <QueuedUploadSummary />
    </>
  );
}
