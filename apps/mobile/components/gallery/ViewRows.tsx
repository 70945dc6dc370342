import type { UnknownAction } from '@reduxjs/toolkit';
import type { ReactElement } from 'react';
import { useDispatch } from 'react-redux';
import { ActionRow, Divider } from '@/components/ui';
import { useIsModerator, useMeetingState } from '@/hooks/useMeetingState';
import { useAppSelector } from '@/hooks/useStore';
import { useTileLayout } from '@/hooks/useTileLayout';
import { selectOwnOrder, selectPinnedIds } from '@/lib/gallery/tileOrder';
import { t } from '@/lib/i18n';
import { panelClosed } from '@/store/callSlice';
import { viewModeChanged } from '@/store/gallerySlice';
import { localLayoutChanged } from '@/store/layoutSlice';
import { EditLayoutRow } from './EditLayoutRow';

/** The layout rows of the More panel. */
export function ViewRows(): ReactElement {
  const dispatch = useDispatch();
  const isModerator = useIsModerator();
  const { id: meetingId, allowOwnLayout } = useMeetingState(({ meeting }) => meeting);
  const otherMode = useAppSelector((state) => (state.gallery.viewMode === 'gallery' ? 'speaker' : 'gallery'));
  const hasPins = useTileLayout(selectPinnedIds).length > 0;
  const hasOwnOrder = useTileLayout(selectOwnOrder).length > 0;

  function changeView(action: UnknownAction): void {
    dispatch(action);
    dispatch(panelClosed());
  }

  return (
    <>
      <ActionRow
        icon={otherMode === 'gallery' ? 'grid' : 'user'}
        title={t(`gallery.${otherMode}View`)}
        onPress={() => changeView(viewModeChanged(otherMode))}
      />
      {(isModerator || allowOwnLayout) && (
        <>
          <Divider />
          <EditLayoutRow />
        </>
      )}
      {hasOwnOrder && (
        <>
          <Divider />
          <ActionRow
            icon="rotate-ccw"
            title={t('layout.resetOwn')}
            hint={t('layout.resetOwnHint')}
            onPress={() => changeView(localLayoutChanged({ meetingId, ownOrder: [] }))}
          />
        </>
      )}
      {hasPins && (
        <>
          <Divider />
          <ActionRow
            icon="bookmark"
            title={t('gallery.unpinAll')}
            onPress={() => changeView(localLayoutChanged({ meetingId, pinnedIds: [] }))}
          />
        </>
      )}
    </>
  );
}
