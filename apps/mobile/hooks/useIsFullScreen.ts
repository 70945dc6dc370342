import { useFormFactor } from './useFormFactor';
import { useMeetingState } from './useMeetingState';
import { useAppSelector } from './useStore';

/** Whether this device shows the room's share full screen. */
export function useIsFullScreen(): boolean {
  const fullScreenShareId = useAppSelector(({ share }) => share.fullScreenShareId);
  return useMeetingState(({ share }) => share?.id === fullScreenShareId);
}

/** Only on a phone held sideways is the toolbar a large part of the height. */
export function useIsToolbarHidden(): boolean {
  const { isShort } = useFormFactor();
  return useIsFullScreen() && isShort;
}
