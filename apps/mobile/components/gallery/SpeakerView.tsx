import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MeasuredView } from '@/components/ui';
import { useFormFactor } from '@/hooks/useFormFactor';
import { useAppSelector } from '@/hooks/useStore';
import { useTileLayout } from '@/hooks/useTileLayout';
import { TILE_GAP } from '@/lib/gallery/tileGeometry';
import { selectStageIds } from '@/lib/gallery/tileOrder';
import { Filmstrip } from './Filmstrip';
import { TileGrid } from './TileGrid';

export function SpeakerView(): ReactElement {
  const { isLandscape } = useFormFactor();
  const recentSpeakerIds = useAppSelector((state) => state.gallery.recentSpeakerIds);
  const stageIds = useTileLayout((state, layout) => selectStageIds(state, layout, recentSpeakerIds));
  return (
    <View style={[styles.view, isLandscape && styles.landscapeView]}>
      <Filmstrip excludedIds={stageIds} isVertical={isLandscape} />
      <MeasuredView style={styles.stage}>
        {(size) => <TileGrid participantIds={stageIds} size={size} isVisible />}
      </MeasuredView>
    </View>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1, gap: TILE_GAP, padding: TILE_GAP, paddingTop: 0 },
  landscapeView: { flexDirection: 'row-reverse' },
  stage: { flex: 1, overflow: 'hidden' },
});
