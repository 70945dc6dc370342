import type { ReactElement } from 'react';
import { useAppSelector } from '@/hooks/useStore';
import { TakeOverBanner } from './TakeOver';
import { UploadBanner } from './UploadBanner';

export function ShareBanner(): ReactElement {
  const uploads = useAppSelector((state) => state.share.uploads);
  return (
    <>
      <TakeOverBanner />
      {uploads.map(
        (upload) => upload.status !== 'shared' && <UploadBanner key={upload.id} upload={upload} />,
      )}
    </>
  );
}
