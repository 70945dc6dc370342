import type { ReactElement } from 'react';
import { useDispatch } from 'react-redux';
import { ActionRow } from '@/components/ui';
import { useMeetingState } from '@/hooks/useMeetingState';
import { useDraftOrder, useTileLayout } from '@/hooks/useTileLayout';
import { selectBaseOrder, selectCanArrangeTiles } from '@/lib/gallery/tileOrder';
import { t, type MessageKey } from '@/lib/i18n';
import { panelClosed } from '@/store/callSlice';
import { draftOrderChanged } from '@/store/gallerySlice';

export function EditLayoutRow(): ReactElement {
  const dispatch = useDispatch();
  const baseOrder = useTileLayout(selectBaseOrder);
  const draftOrder = useDraftOrder();
  const disabledReason = useMeetingState((state): MessageKey | null => {
    if (!selectCanArrangeTiles(state)) {
      return 'layout.setByHost';
    }
    return state.share ? 'layout.unavailableWhileSharing' : null;
  });

  function startEditing(): void {
    dispatch(draftOrderChanged(draftOrder ?? baseOrder));
    dispatch(panelClosed());
  }

  return (
    <ActionRow
      icon="move"
      title={t('layout.edit')}
      hint={t(disabledReason ?? 'layout.editHint')}
      isDisabled={disabledReason !== null}
      onPress={startEditing}
    />
  );
}
