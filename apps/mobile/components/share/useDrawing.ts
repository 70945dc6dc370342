import {
  isSamePage,
  selectSelf,
  toPagePoint,
  toViewPoint,
  upsertById,
  type PageReference,
  type PageTransform,
  type Point,
  type Stroke,
} from '@xinglin/protocol';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { Gesture, State, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, type DerivedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';
import { useActiveMeeting } from '@/context/ActiveMeetingContext';
import { useCommand } from '@/hooks/useCommand';
import { useMeetingState } from '@/hooks/useMeetingState';
import { selectOwnColor } from '@/lib/share/shareSelectors';
import { compactPoints } from '@/lib/share/strokeGeometry';

const MIN_POINT_DISTANCE = 3;

/** The stroke under the user's finger. */
export interface DraftStroke {
  points: SharedValue<Point[]>;
  color: string;
}

interface Drawing {
  gesture: PanGesture;
  draft: DraftStroke;
  /** The page's strokes, including the user's own that the server has not confirmed yet. */
  strokes: Stroke[];
}

export function useDrawing(page: PageReference, transform: DerivedValue<PageTransform>): Drawing {
  const meeting = useActiveMeeting();
  const savedStrokes = useMeetingState(({ strokes }) => strokes.filter((stroke) => isSamePage(stroke, page)));
  const color = useMeetingState(selectOwnColor);
  const addStroke = useCommand('stroke.add');
  const [unsavedStrokes, setUnsavedStrokes] = useState<Stroke[]>([]);
  const draftPoints = useSharedValue<Point[]>([]);
  const isPointerDown = useSharedValue(false);

  // The finished draft stays until the stroke that replaces it has been rendered, or it would blink.
  useEffect(() => {
    scheduleOnUI(() => {
      if (!isPointerDown.get()) {
        draftPoints.set([]);
      }
    });
  }, [unsavedStrokes, isPointerDown, draftPoints]);

  async function saveStroke(points: Point[]): Promise<void> {
    const { id: authorId, displayName: authorName } = selectSelf(meeting.getState());
    const input = { ...page, id: randomUUID(), points: compactPoints(points) };
    setUnsavedStrokes((strokes) => [...strokes, { ...input, authorId, authorName, color }]);
    await Promise.allSettled([addStroke.mutateAsync(input)]);
    setUnsavedStrokes((strokes) => strokes.filter(({ id }) => id !== input.id));
  }

  const gesture = Gesture.Pan()
    .minDistance(0)
    .onBegin(({ x, y }) => {
      isPointerDown.set(true);
      draftPoints.set([toPagePoint(transform.get(), [x, y])]);
    })
    .onTouchesDown(({ numberOfTouches }) => {
      // A second finger means that the user is zooming.
      if (numberOfTouches > 1) {
        draftPoints.set([]);
      }
    })
    .onUpdate(({ x, y, numberOfPointers }) => {
      const lastPoint = draftPoints.get().at(-1);
      if (!lastPoint || numberOfPointers > 1) {
        draftPoints.set([]);
        return;
      }
      const [lastX, lastY] = toViewPoint(transform.get(), lastPoint);
      if (Math.hypot(x - lastX, y - lastY) >= MIN_POINT_DISTANCE) {
        draftPoints.set([...draftPoints.get(), toPagePoint(transform.get(), [x, y])]);
      }
    })
    .onFinalize(({ state }) => {
      if (state === State.CANCELLED) {
        // The system took the touch, as Android does for its back swipe.
        draftPoints.set([]);
      } else if (isPointerDown.get() && draftPoints.get().length > 0) {
        scheduleOnRN(saveStroke, draftPoints.get());
      }
      isPointerDown.set(false);
    });

  return {
    gesture,
    draft: { points: draftPoints, color },
    strokes: unsavedStrokes.reduce(upsertById, savedStrokes),
  };
}
