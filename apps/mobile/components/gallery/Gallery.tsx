import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Carousel, type CarouselRef } from 'react-native-reanimated-carousel';
import { MeasuredView } from '@/components/ui';
import { useFormFactor } from '@/hooks/useFormFactor';
import { useMeetingState } from '@/hooks/useMeetingState';
import { splitIntoChunks } from '@/lib/collections';
import { getPageSize, layOutTiles, TILE_GAP } from '@/lib/gallery/tileGeometry';
import { selectTileOrder } from '@/lib/gallery/tileOrder';
import type { Size } from '@/lib/geometry';
import { PageIndicator } from './PageIndicator';
import { VideoTile } from './VideoTile';

interface GalleryPageProps {
  participantIds: string[];
  size: Size;
  isVisible: boolean;
}

function GalleryPage({ participantIds, size, isVisible }: GalleryPageProps): ReactElement {
  const frames = layOutTiles(participantIds.length, { ...size, width: size.width - 2 * TILE_GAP });
  return (
    <View style={styles.page} aria-hidden={!isVisible}>
      {participantIds.map((participantId, index) => {
        const frame = frames[index];
        return (
          frame && (
            <View key={participantId} style={[styles.cell, frame]}>
              <VideoTile
                participantId={participantId}
                width={frame.width}
                height={frame.height}
                isVisible={isVisible}
              />
            </View>
          )
        );
      })}
    </View>
  );
}

export function Gallery(): ReactElement {
  const carouselRef = useRef<CarouselRef>(null);
  const pages = splitIntoChunks(useMeetingState(selectTileOrder), getPageSize(useFormFactor().isTablet));
  const [snappedIndex, setSnappedIndex] = useState(0);
  const pageIndex = Math.min(snappedIndex, pages.length - 1);

  function showPage(index: number): void {
    setSnappedIndex(index);
    carouselRef.current?.scrollTo({ index });
  }

  return (
    <>
      <MeasuredView style={styles.area}>
        {(size) => (
          <Carousel
            ref={carouselRef}
            data={pages}
            loop={false}
            scrollEnabled={pages.length > 1}
            renderWindowSize={3}
            style={size}
            onSnapToItem={setSnappedIndex}
            renderItem={({ item, index }) => (
              <GalleryPage participantIds={item} size={size} isVisible={index === pageIndex} />
            )}
          />
        )}
      </MeasuredView>
      <PageIndicator pageIndex={pageIndex} pageCount={pages.length} onPageChange={showPage} />
    </>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, overflow: 'hidden' },
  page: { flex: 1, marginHorizontal: TILE_GAP },
  cell: { position: 'absolute' },
});
