import type { ShareItem, ShareSession } from '@xinglin/protocol';
import type { ReactElement } from 'react';
import { Button, Row } from '@/components/ui';
import { useIsModerator, useMeetingState } from '@/hooks/useMeetingState';
import { t } from '@/lib/i18n';
import {
  getItemIcon,
  getItemTitle,
  selectIsPresenter,
  selectIsPresenterConnected,
  selectPresenterName,
} from '@/lib/share/shareSelectors';
import { ShareTabs } from './ShareTabs';
import { barStyles, TitleBar } from './TitleBar';
import { useStopShare } from './useStopShare';

/** The presenter's tabs, or for a viewer what is shown and by whom. */
export function ShareBar({
  share,
  activeItem,
}: {
  share: ShareSession;
  activeItem: ShareItem;
}): ReactElement {
  const isPresenter = useMeetingState(selectIsPresenter);
  const isConnected = useMeetingState(selectIsPresenterConnected);
  const name = useMeetingState(selectPresenterName);
  const isModerator = useIsModerator();
  const stopButton = (
    <Button
      size="small"
      variant="callDangerText"
      label={t('share.stopShort')}
      accessibilityLabel={t('share.stop')}
      {...useStopShare(share)}
    />
  );

  return isPresenter ? (
    <Row style={barStyles.bar}>
      <ShareTabs share={share} />
      {stopButton}
    </Row>
  ) : (
    <TitleBar
      icon={getItemIcon(activeItem)}
      title={getItemTitle(activeItem, share.items)}
      subtitle={t(isConnected ? 'share.presenting' : 'share.presenterReconnecting', { name })}
    >
      {isModerator && stopButton}
    </TitleBar>
  );
}
