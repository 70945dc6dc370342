import { useEffect, useRef, type ReactElement } from 'react';
import type { VideoViewProps } from '@/lib/media/adapters';

export function BrowserVideoView({ stream, width, height, fit, isMirrored }: VideoViewProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);
  useEffect(() => {
    if (videoRef.current) {
      videoRef.current.srcObject = stream;
    }
  }, [stream]);
  return (
    <video
      ref={videoRef}
      autoPlay
      muted
      playsInline
      aria-hidden
      style={{ width, height, objectFit: fit, transform: isMirrored ? 'scaleX(-1)' : 'none' }}
    />
  );
}
