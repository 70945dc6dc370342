import type { MeetingState } from '@xinglin/protocol';
import { useActiveMeeting } from '@/context/ActiveMeetingContext';
import { mergeOrders, selectJoinOrder, type DeviceLayout } from '@/lib/gallery/tileOrder';
import { selectLocalLayout, type LocalLayout } from '@/store/layoutSlice';
import { useMeetingState } from './useMeetingState';
import { useAppSelector } from './useStore';

export function useLocalLayout(): LocalLayout {
  const meetingId = useActiveMeeting().grant.meeting.id;
  return useAppSelector((state) => selectLocalLayout(state.layout, meetingId));
}

/** `useMeetingState` for a selector that also needs the device's layout. */
export function useTileLayout<Selected>(
  select: (state: MeetingState, layout: DeviceLayout) => Selected,
): Selected {
  const localLayout = useLocalLayout();
  const defaultOrder = useAppSelector((state) => state.gallery.defaultOrder);
  return useMeetingState((state) => select(state, { ...localLayout, defaultOrder }));
}

/** The order being edited, with later arrivals at the end. `null` outside edit-layout mode. */
export function useDraftOrder(): string[] | null {
  const draftOrder = useAppSelector((state) => state.gallery.editor?.draftOrder);
  return useMeetingState((state) =>
    draftOrder ? mergeOrders(state, draftOrder, selectJoinOrder(state)) : null,
  );
}
