import type { Size } from '@xinglin/protocol';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Carousel, type CarouselPanGesture, type CarouselRef } from 'react-native-reanimated-carousel';
import { scheduleOnRN } from 'react-native-worklets';
import { MeasuredView } from '@/components/ui';
import { useFormFactor } from '@/hooks/useFormFactor';
import { useDraftOrder, useTileLayout } from '@/hooks/useTileLayout';
import { splitIntoChunks } from '@/lib/collections';
import { getPageSize, TILE_GAP } from '@/lib/gallery/tileGeometry';
import { selectTileOrder } from '@/lib/gallery/tileOrder';
import { EditorBar } from './EditorBar';
import { EditorOverlay } from './EditorOverlay';
import { PageIndicator } from './PageIndicator';
import { SpeakerPromotion } from './SpeakerPromotion';
import { TileGrid } from './TileGrid';

// A finger that moves slightly during a long press must not start a swipe.
const MIN_SWIPE_DISTANCE = 12;
// In points per second.
const MIN_FLICK_VELOCITY = 300;

function getGridSize({ width, height }: Size): Size {
  return { width: width - 2 * TILE_GAP, height };
}

export function Gallery(): ReactElement {
  const carouselRef = useRef<CarouselRef>(null);
  const tileOrder = useTileLayout(selectTileOrder);
  const draftOrder = useDraftOrder();
  const pageSize = getPageSize(useFormFactor().isTablet);
  const pages = splitIntoChunks(draftOrder ?? tileOrder, pageSize);
  const [pageIndex, setPageIndex] = useState(0);
  const range = { firstVisibleIndex: pageIndex * pageSize, pageSize };
  // When its page disappears, the carousel moves to the last one without reporting it.
  if (pageIndex > 0 && pageIndex >= pages.length) {
    setPageIndex(pages.length - 1);
  }

  function showPage(index: number): void {
    if (pages[index]) {
      setPageIndex(index);
      carouselRef.current?.scrollTo({ index });
    }
  }

  function configureSwipe(gesture: CarouselPanGesture): void {
    gesture.activeOffsetX([-MIN_SWIPE_DISTANCE, MIN_SWIPE_DISTANCE]).onEnd(({ velocityX, translationX }) => {
      'worklet';
      const direction = Math.sign(translationX);
      if (velocityX * direction > MIN_FLICK_VELOCITY) {
        scheduleOnRN(showPage, pageIndex - direction);
      }
    });
  }

  return (
    <>
      <SpeakerPromotion {...range} />
      {draftOrder && <EditorBar draftOrder={draftOrder} />}
      <MeasuredView style={styles.area}>
        {(size) => (
          <>
            <Carousel
              ref={carouselRef}
              data={pages}
              defaultIndex={pageIndex}
              loop={false}
              overscrollEnabled={false}
              // The default mode returns to the same page after a drag of any length that ends at rest.
              snapMode="nearest"
              snapMomentum={0}
              renderWindowSize={3}
              style={size}
              onConfigurePanGesture={configureSwipe}
              onSnapToItem={setPageIndex}
              renderItem={({ item, index }) => (
                <View style={styles.page} aria-hidden={index !== pageIndex}>
                  <View style={getGridSize(size)}>
                    <TileGrid
                      participantIds={item}
                      size={getGridSize(size)}
                      isVisible={index === pageIndex}
                    />
                  </View>
                </View>
              )}
            />
            {draftOrder && (
              <EditorOverlay
                draftOrder={draftOrder}
                range={range}
                size={getGridSize(size)}
                onPageTurn={(direction) => showPage(pageIndex + direction)}
              />
            )}
          </>
        )}
      </MeasuredView>
      <PageIndicator
        pageIndex={pageIndex}
        pageCount={pages.length}
        hasArrows={draftOrder !== null}
        onPageChange={showPage}
      />
    </>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, overflow: 'hidden' },
  page: { flex: 1, paddingHorizontal: TILE_GAP },
});
