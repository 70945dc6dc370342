import type { ReactElement } from 'react';
import { useDispatch } from 'react-redux';
import { ActionRow, Card, Divider } from '@/components/ui';
import { useIsModerator } from '@/hooks/useMeetingState';
import { t } from '@/lib/i18n';
import { panelOpened } from '@/store/callSlice';

/** The rows of the More panel that open the moderators' panels. */
export function ModeratorLinks(): ReactElement | null {
  const dispatch = useDispatch();
  const isModerator = useIsModerator();
  if (!isModerator) {
    return null;
  }
  return (
    <Card hasRows>
      <ActionRow
        hasChevron
        icon="sliders"
        title={t('hostControls.title')}
        onPress={() => dispatch(panelOpened('hostControls'))}
      />
      <Divider />
      <ActionRow
        hasChevron
        icon="columns"
        title={t('breakouts.title')}
        onPress={() => dispatch(panelOpened('breakouts'))}
      />
    </Card>
  );
}
