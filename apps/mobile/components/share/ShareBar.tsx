import { selectActiveShareItem, type ShareItem, type ShareSession } from '@xinglin/protocol';
import type { ReactElement } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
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
import { colors, radii, spacing } from '@/lib/theme';
import { ShareTabs } from './ShareTabs';
import { barStyles, TitleBar } from './TitleBar';
import { useStopShare } from './useStopShare';

interface ShareBarProps {
  share: ShareSession;
  activeItem: ShareItem;
  style?: ViewStyle;
}

/** The presenter's tabs, or for a viewer what is shown and by whom. */
export function ShareBar({ share, activeItem, style }: ShareBarProps): ReactElement {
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
    <Row style={[barStyles.bar, style]}>
      <ShareTabs share={share} />
      {stopButton}
    </Row>
  ) : (
    <TitleBar
      icon={getItemIcon(activeItem)}
      title={getItemTitle(activeItem, share.items)}
      subtitle={t(isConnected ? 'share.presenting' : 'share.presenterReconnecting', { name })}
      style={style}
    >
      {isModerator && stopButton}
    </TitleBar>
  );
}

/** On a phone held sideways the bar is in the header, which leaves the stage's height to the content. */
export function HeaderShareBar(): ReactElement | null {
  const share = useMeetingState((state) => state.share);
  const activeItem = selectActiveShareItem({ share });
  return share && activeItem ? (
    <ShareBar share={share} activeItem={activeItem} style={styles.headerBar} />
  ) : null;
}

const styles = StyleSheet.create({
  headerBar: {
    flex: 1.6,
    marginHorizontal: 0,
    marginBottom: 0,
    paddingHorizontal: spacing.tiny,
    overflow: 'hidden',
    borderRadius: radii.round,
    backgroundColor: colors.callToolbar,
  },
});
