import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { VideoPlayerProps } from '@/lib/recordings/adapters';

export function VideoPlayer({ url, startSeconds, onError }: VideoPlayerProps): ReactElement {
  // A player that has failed may no longer report its position.
  const positionRef = useRef(startSeconds);
  const player = useVideoPlayer(url, (newPlayer) => {
    newPlayer.timeUpdateEventInterval = 1;
  });
  const hasStartedRef = useRef(false);

  useEventListener(player, 'timeUpdate', ({ currentTime }) => {
    if (hasStartedRef.current) {
      positionRef.current = currentTime;
    }
  });
  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') {
      onError(positionRef.current);
    } else if (status === 'readyToPlay' && !hasStartedRef.current) {
      hasStartedRef.current = true;
      player.currentTime = startSeconds;
      player.play();
    }
  });

  return (
    <View style={styles.container}>
      <VideoView player={player} nativeControls contentFit="contain" style={styles.video} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  video: { position: 'absolute', width: '100%', height: '100%' },
});
