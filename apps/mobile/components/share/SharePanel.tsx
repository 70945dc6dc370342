import type { ShareSession } from '@xinglin/protocol';
import type { ReactElement } from 'react';
import { PanelBody } from '@/components/call/PanelBody';
import { Banner, Button } from '@/components/ui';
import { useMeetingState } from '@/hooks/useMeetingState';
import { t } from '@/lib/i18n';
import {
  selectIsPresenter,
  selectIsPresenterConnected,
  selectPresenterName,
} from '@/lib/share/shareSelectors';
import { QueuedUploadList } from './QueuedUploads';
import { EarlierUploads, SharedItems } from './ShareLists';
import { ShareSources } from './ShareSources';
import { TakeOverCard } from './TakeOver';
import { useStopShare } from './useStopShare';

function StopButton({ share }: { share: ShareSession }): ReactElement {
  return (
    <Button variant="dangerOutline" icon="stop-circle" label={t('share.stop')} {...useStopShare(share)} />
  );
}

export function SharePanel(): ReactElement {
  const share = useMeetingState((state) => state.share);
  const isPresenter = useMeetingState(selectIsPresenter);
  const isPresenterConnected = useMeetingState(selectIsPresenterConnected);
  const name = useMeetingState(selectPresenterName);

  if (share && !isPresenter && isPresenterConnected) {
    return (
      <PanelBody>
        <TakeOverCard />
      </PanelBody>
    );
  }
  return (
    <PanelBody>
      {share && !isPresenter && (
        <Banner tone="notice" icon="info" message={t('share.replacesDisconnected', { name })} />
      )}
      {share && isPresenter && <SharedItems share={share} />}
      <QueuedUploadList />
      <ShareSources />
      <EarlierUploads />
      {share && isPresenter && <StopButton share={share} />}
    </PanelBody>
  );
}
