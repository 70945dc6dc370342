import type { ReactElement } from 'react';
import { useDispatch } from 'react-redux';
import { ActionRow } from '@/components/ui';
import { useAppSelector } from '@/hooks/useStore';
import { t } from '@/lib/i18n';
import { panelClosed } from '@/store/callSlice';
import { viewModeChanged } from '@/store/gallerySlice';

/** The layout rows of the More panel. */
export function ViewRows(): ReactElement {
  const dispatch = useDispatch();
  const otherMode = useAppSelector((state) => (state.gallery.viewMode === 'gallery' ? 'speaker' : 'gallery'));

  function switchView(): void {
    dispatch(viewModeChanged(otherMode));
    dispatch(panelClosed());
  }

  return (
    <ActionRow
      icon={otherMode === 'gallery' ? 'grid' : 'user'}
      title={t(`gallery.${otherMode}View`)}
      onPress={switchView}
    />
  );
}
