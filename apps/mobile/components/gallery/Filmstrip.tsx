import type { Size } from '@xinglin/protocol';
import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View, type NativeScrollEvent } from 'react-native';
import { MeasuredView } from '@/components/ui';
import { useFormFactor } from '@/hooks/useFormFactor';
import { useTileLayout } from '@/hooks/useTileLayout';
import { TILE_GAP } from '@/lib/gallery/tileGeometry';
import { selectTileOrder } from '@/lib/gallery/tileOrder';
import { SpeakerPromotion } from './SpeakerPromotion';
import { VideoTile } from './VideoTile';

const PHONE_TILE_SIZE: Size = { width: 122, height: 100 };
const TABLET_TILE_SIZE: Size = { width: 176, height: 132 };

interface TileListProps {
  participantIds: string[];
  excludedCount: number;
  isVertical: boolean;
  tileSize: Size;
  area: Size;
}

function TileList({
  participantIds,
  excludedCount,
  isVertical,
  tileSize,
  area,
}: TileListProps): ReactElement {
  const axis = isVertical ? 'height' : 'width';
  const stride = tileSize[axis] + TILE_GAP;
  const visibleCount = Math.ceil(area[axis] / stride);
  const [scrolledIndex, setScrolledIndex] = useState(0);
  // A list that becomes shorter does not always report its new offset.
  const firstVisibleIndex = Math.max(0, Math.min(scrolledIndex, participantIds.length - visibleCount));
  const pageSize = excludedCount + Math.round(area[axis] / stride);

  function handleScroll({ contentOffset }: NativeScrollEvent): void {
    setScrolledIndex(Math.floor((isVertical ? contentOffset.y : contentOffset.x) / stride));
  }

  return (
    <>
      <SpeakerPromotion firstVisibleIndex={firstVisibleIndex} pageSize={pageSize} />
      <FlatList
        data={participantIds}
        horizontal={!isVertical}
        keyExtractor={(participantId) => participantId}
        getItemLayout={(_data, index) => ({ index, length: stride, offset: stride * index })}
        windowSize={3}
        showsHorizontalScrollIndicator={false}
        showsVerticalScrollIndicator={false}
        onScroll={({ nativeEvent }) => handleScroll(nativeEvent)}
        renderItem={({ item, index }) => (
          <View style={isVertical ? styles.verticalCell : styles.horizontalCell}>
            <VideoTile
              participantId={item}
              isVisible={index >= firstVisibleIndex && index <= firstVisibleIndex + visibleCount}
              {...tileSize}
            />
          </View>
        )}
      />
    </>
  );
}

interface FilmstripProps {
  /** The participants who are on the stage already. */
  excludedIds?: string[];
  isVertical: boolean;
}

/** A scrolling line of small tiles, beside the speaker or a share. */
export function Filmstrip({ excludedIds = [], isVertical }: FilmstripProps): ReactElement | null {
  const participantIds = useTileLayout(selectTileOrder).filter((id) => !excludedIds.includes(id));
  const tileSize = useFormFactor().isTablet ? TABLET_TILE_SIZE : PHONE_TILE_SIZE;
  if (participantIds.length === 0) {
    return null;
  }
  // A list loses its scroll offset when its direction changes, so the key resets the visible range too.
  return (
    <MeasuredView
      key={isVertical ? 'vertical' : 'horizontal'}
      style={isVertical ? { width: tileSize.width } : { height: tileSize.height }}
    >
      {(area) => (
        <TileList
          participantIds={participantIds}
          excludedCount={excludedIds.length}
          isVertical={isVertical}
          tileSize={tileSize}
          area={area}
        />
      )}
    </MeasuredView>
  );
}

const styles = StyleSheet.create({
  horizontalCell: { paddingRight: TILE_GAP },
  verticalCell: { paddingBottom: TILE_GAP },
});
