import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MeasuredView } from '@/components/ui';
import { useFormFactor } from '@/hooks/useFormFactor';
import { useMeetingState } from '@/hooks/useMeetingState';
import { useAppSelector } from '@/hooks/useStore';
import { TILE_GAP } from '@/lib/gallery/tileGeometry';
import { selectTileOrder } from '@/lib/gallery/tileOrder';
import { Filmstrip } from './Filmstrip';
import { VideoTile } from './VideoTile';

export function SpeakerView(): ReactElement {
  const { isLandscape } = useFormFactor();
  const order = useMeetingState(selectTileOrder);
  const activeSpeakerId = useAppSelector((state) => state.gallery.activeSpeakerId);
  const speakerId = order.find((id) => id === activeSpeakerId) ?? order[0];
  return (
    <View style={[styles.view, isLandscape && styles.landscapeView]}>
      <Filmstrip excludedId={speakerId} isVertical={isLandscape} />
      <MeasuredView style={styles.speaker}>
        {(size) => speakerId && <VideoTile key={speakerId} participantId={speakerId} isVisible {...size} />}
      </MeasuredView>
    </View>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1, gap: TILE_GAP, padding: TILE_GAP, paddingTop: 0 },
  landscapeView: { flexDirection: 'row-reverse' },
  speaker: { flex: 1, overflow: 'hidden' },
});
