import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import { TileConnection } from '@/components/connection/TileConnection';
import { TileReaction } from '@/components/reactions/TileReaction';
import { Avatar } from '@/components/ui';
import { useActiveMeeting } from '@/context/ActiveMeetingContext';
import { useServices } from '@/context/ServicesContext';
import { useCameraStream } from '@/hooks/useCameraStream';
import { useParticipant } from '@/hooks/useMeetingState';
import { useAppSelector, useStoreValue } from '@/hooks/useStore';
import { getVideoFit } from '@/lib/gallery/tileGeometry';
import { showTileMenu } from '@/lib/gallery/tileMenu';
import { colors } from '@/lib/theme';
import { TileFrame } from './TileFrame';
import { TileLabel } from './TileLabel';
import { TileMarks } from './TileMarks';

const MAX_AVATAR_SIZE = 72;

interface VideoTileProps {
  participantId: string;
  width: number;
  height: number;
  /** A tile that is mounted off screen receives no video. */
  isVisible: boolean;
}

export const VideoTile = memo(function VideoTile({
  participantId,
  width,
  height,
  isVisible,
}: VideoTileProps): ReactElement | null {
  const { adapters, store } = useServices();
  const { VideoView } = adapters.media;
  const meeting = useActiveMeeting();
  const { media, grant } = meeting;
  const participant = useParticipant(participantId);
  const stream = useCameraStream(participantId, isVisible ? Math.max(width, height) : null);
  const isSpeaking = useStoreValue(media.speakingIds, (speakingIds) => speakingIds.includes(participantId));
  const isMirrored = useAppSelector(
    (state) => participantId === grant.participantId && state.devices.cameraFacing === 'front',
  );
  if (!participant) {
    return null;
  }
  const openMenu = (): void => showTileMenu(meeting, store, participant);
  return (
    <GestureDetector
      gesture={Gesture.LongPress().onStart(() => scheduleOnRN(openMenu))}
      touchAction="manipulation"
    >
      <View
        collapsable={false}
        role="figure"
        aria-label={participant.displayName}
        style={[styles.tile, { width, height }]}
      >
        {stream ? (
          <VideoView
            stream={stream}
            width={width}
            height={height}
            fit={getVideoFit({ width, height })}
            isMirrored={isMirrored}
          />
        ) : (
          <Avatar name={participant.displayName} size={Math.min(MAX_AVATAR_SIZE, height / 3)} isSolid />
        )}
        <TileConnection participantId={participantId} />
        <TileReaction participantId={participantId} />
        <TileFrame width={width} height={height} isSpeaking={isSpeaking} />
        <TileLabel
          participant={participant}
          tileWidth={width}
          isSpeaking={isSpeaking}
          onOpenMenu={openMenu}
        />
        <TileMarks participantId={participantId} />
      </View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.callTile },
});
