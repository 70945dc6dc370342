import type { Size } from '@xinglin/protocol';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';
import { layOutTiles } from '@/lib/gallery/tileGeometry';
import { VideoTile } from './VideoTile';

const TILE_TRANSITION = LinearTransition.duration(180);

interface TileGridProps {
  participantIds: string[];
  size: Size;
  isVisible: boolean;
}

/** The tiles are siblings keyed by participant, so one that moves keeps its video view. */
export function TileGrid({ participantIds, size, isVisible }: TileGridProps): ReactElement[] {
  return layOutTiles(participantIds, size).map(({ participantId, frame }) => (
    <Animated.View key={participantId} layout={TILE_TRANSITION} style={[styles.cell, frame]}>
      <VideoTile
        participantId={participantId}
        width={frame.width}
        height={frame.height}
        isVisible={isVisible}
      />
    </Animated.View>
  ));
}

const styles = StyleSheet.create({ cell: { position: 'absolute' } });
