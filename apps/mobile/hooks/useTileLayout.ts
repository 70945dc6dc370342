import type { MeetingState } from '@xinglin/protocol';
import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { useActiveMeeting } from '@/context/ActiveMeetingContext';
import { promoteSpeaker, type VisibleRange } from '@/lib/gallery/promoteSpeaker';
import { mergeOrders, selectJoinOrder, type DeviceLayout } from '@/lib/gallery/tileOrder';
import { defaultOrderChanged } from '@/store/gallerySlice';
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

/** Keeps speakers on the first page of the calling view. */
export function useSpeakerPromotion(range: VisibleRange): void {
  const dispatch = useDispatch();
  const gallery = useAppSelector((state) => state.gallery);
  const nextOrder = useTileLayout((state, layout) => promoteSpeaker(state, layout, gallery, range));
  useEffect(() => {
    if (nextOrder) {
      dispatch(defaultOrderChanged(nextOrder));
    }
  }, [dispatch, nextOrder]);
}
