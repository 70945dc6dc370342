import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View, type NativeScrollEvent } from 'react-native';
import { MeasuredView } from '@/components/ui';
import { useFormFactor } from '@/hooks/useFormFactor';
import { useMeetingState } from '@/hooks/useMeetingState';
import { TILE_GAP } from '@/lib/gallery/tileGeometry';
import { selectTileOrder } from '@/lib/gallery/tileOrder';
import type { Size } from '@/lib/geometry';
import { VideoTile } from './VideoTile';

const PHONE_TILE_SIZE: Size = { width: 122, height: 100 };
const TABLET_TILE_SIZE: Size = { width: 176, height: 132 };

interface FilmstripProps {
  /** The participant who is on the stage already. */
  excludedId?: string;
  isVertical: boolean;
}

/** A scrolling line of small tiles, beside the speaker or a share. */
export function Filmstrip({ excludedId, isVertical }: FilmstripProps): ReactElement | null {
  const participantIds = useMeetingState(selectTileOrder).filter((id) => id !== excludedId);
  const tileSize = useFormFactor().isTablet ? TABLET_TILE_SIZE : PHONE_TILE_SIZE;
  const [firstVisibleIndex, setFirstVisibleIndex] = useState(0);
  const axis = isVertical ? 'height' : 'width';
  const stride = tileSize[axis] + TILE_GAP;

  function handleScroll({ contentOffset }: NativeScrollEvent): void {
    setFirstVisibleIndex(Math.floor((isVertical ? contentOffset.y : contentOffset.x) / stride));
  }

  if (participantIds.length === 0) {
    return null;
  }
  return (
    <MeasuredView style={isVertical ? { width: tileSize.width } : { height: tileSize.height }}>
      {(area) => (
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
                isVisible={
                  index >= firstVisibleIndex && index <= firstVisibleIndex + Math.ceil(area[axis] / stride)
                }
                {...tileSize}
              />
            </View>
          )}
        />
      )}
    </MeasuredView>
  );
}

const styles = StyleSheet.create({
  horizontalCell: { paddingRight: TILE_GAP },
  verticalCell: { paddingBottom: TILE_GAP },
});
