import type { ShareItem, ShareSession } from '@xinglin/protocol';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { Filmstrip } from '@/components/gallery/Filmstrip';
import { Column } from '@/components/ui';
import { useFormFactor } from '@/hooks/useFormFactor';
import { useIsFullScreen } from '@/hooks/useIsFullScreen';
import { useAppSelector } from '@/hooks/useStore';
import { TILE_GAP } from '@/lib/gallery/tileGeometry';
import { t } from '@/lib/i18n';
import { getItemTitle } from '@/lib/share/shareSelectors';
import { fullScreenShareChanged } from '@/store/shareSlice';
import { ControlButton } from './ContentFrame';
import { DocumentReader } from './DocumentReader';
import { PagePicker } from './PagePicker';
import { PageView } from './PageView';
import { ScreenView } from './ScreenView';
import { ShareBar } from './ShareBar';

/** A view of one item that replaces the shared content on this device until it is closed. */
interface Subview {
  kind: 'reader' | 'pagePicker';
  itemId: string;
}

/** The stage while someone is presenting. */
export function ShareView({
  share,
  activeItem,
}: {
  share: ShareSession;
  activeItem: ShareItem;
}): ReactElement {
  const dispatch = useDispatch();
  const { isTablet, isLandscape, isShort } = useFormFactor();
  const isPanelOpen = useAppSelector((state) => state.call.openPanel !== null);
  const isFullScreen = useIsFullScreen();
  const [subview, setSubview] = useState<Subview | null>(null);
  // A reader keeps its item when the presenter switches. The page picker is for the item that the room sees.
  const subviewItems = subview?.kind === 'reader' ? share.items : [activeItem];
  const subviewItem = subviewItems.find(({ id }) => id === subview?.itemId);
  if (subview && !subviewItem) {
    // An item that is shared again has the same ID, and would reopen the subview.
    setSubview(null);
  }

  const fullScreenButton = (
    <ControlButton
      icon={isFullScreen ? 'minimize' : 'maximize'}
      label={t(isFullScreen ? 'share.exitFullScreen' : 'share.enterFullScreen')}
      onPress={() => dispatch(fullScreenShareChanged(isFullScreen ? null : share.id))}
    />
  );

  function renderContent(): ReactElement {
    if (subviewItem?.kind === 'file') {
      const Content = subview?.kind === 'reader' ? DocumentReader : PagePicker;
      const title = getItemTitle(subviewItem, share.items);
      return <Content item={subviewItem} title={title} onClose={() => setSubview(null)} />;
    }
    return (
      <>
        {!isShort && <ShareBar share={share} activeItem={activeItem} />}
        {activeItem.kind === 'screen' ? (
          <ScreenView fullScreenButton={fullScreenButton} />
        ) : (
          // The key ensures that nothing of the previous page is drawn under the new page's title.
          <PageView
            key={`${activeItem.id}:${activeItem.pageIndex}`}
            item={activeItem}
            title={getItemTitle(activeItem, share.items)}
            fullScreenButton={fullScreenButton}
            onOpen={(kind) => setSubview({ kind, itemId: activeItem.id })}
          />
        )}
      </>
    );
  }

  return (
    <View style={[styles.view, isLandscape && styles.landscapeView]}>
      {!isFullScreen && !(isShort && isPanelOpen) && (
        <View style={[styles.filmstrip, isLandscape && styles.verticalFilmstrip]}>
          <Filmstrip isVertical={isLandscape} />
        </View>
      )}
      <Column
        isFlexible
        role="region"
        aria-label={t('share.sharedContent')}
        style={isPanelOpen && (isTablet || isShort) && styles.besidePanel}
      >
        {renderContent()}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1, rowGap: TILE_GAP },
  landscapeView: { flexDirection: 'row-reverse' },
  besidePanel: { marginRight: TILE_GAP },
  filmstrip: { paddingHorizontal: TILE_GAP },
  verticalFilmstrip: { flexDirection: 'row' },
});
