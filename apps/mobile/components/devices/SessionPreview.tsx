import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MeasuredView } from '@/components/ui';
import { useActiveMeeting } from '@/context/ActiveMeetingContext';
import { useAdapters } from '@/context/ServicesContext';
import { useAppSelector, useStoreValue } from '@/hooks/useStore';

/** Fills its parent with the camera as others would see it, virtual background included. */
export function SessionPreview(): ReactElement {
  const { VideoView } = useAdapters().media;
  const { media } = useActiveMeeting();
  const stream = useStoreValue(media.previewStream, (value) => value);
  const isMirrored = useAppSelector((state) => state.devices.cameraFacing === 'front');
  useEffect(() => media.startPreview(), [media]);
  return (
    <MeasuredView style={StyleSheet.absoluteFill}>
      {(size) =>
        stream && <VideoView stream={stream} fit="cover" isMirrored={isMirrored} isOverlay {...size} />
      }
    </MeasuredView>
  );
}
