import type { Size } from '@xinglin/protocol';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '@/lib/theme';

const MASK_WIDTH = 6;

/** Rounds the tile by painting over its corners, because Android cannot clip a video surface. */
export function TileFrame({ width, height, isSpeaking }: Size & { isSpeaking: boolean }): ReactElement {
  return (
    <View style={[styles.frame, { width, height }]}>
      <View style={styles.cornerMask} />
      {isSpeaking && <View style={styles.speakingOutline} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', pointerEvents: 'none' },
  cornerMask: {
    position: 'absolute',
    inset: -MASK_WIDTH,
    borderWidth: MASK_WIDTH,
    borderRadius: radii.tile + MASK_WIDTH,
    borderColor: colors.callBackground,
  },
  speakingOutline: {
    position: 'absolute',
    inset: 0,
    borderWidth: 3,
    borderRadius: radii.tile,
    borderColor: colors.callSpeaking,
  },
});
