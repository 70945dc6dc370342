import type { Viewport } from '@xinglin/protocol';
import { Gesture, type ComposedGesture, type PanGesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import {
  isViewportZoomed,
  panViewport,
  showWholePage,
  zoomViewport,
  type PageLayout,
} from '@/lib/share/viewportChanges';
import type { ViewportControl } from './useViewportControl';

const DOUBLE_TAP_ZOOM = 3;
const MIN_SWIPE_DISTANCE = 60;

export interface ZoomGestureOptions {
  control: ViewportControl;
  layout: PageLayout;
  /** Takes over one-finger input, so that moving the page needs two fingers. */
  drawGesture?: PanGesture;
  /** A sideways swipe on a page that is shown whole. `pageOffset` is 1 or -1. */
  onSwipe?: (pageOffset: number) => void;
}

export function createZoomGesture({
  control,
  layout,
  drawGesture,
  onSwipe,
}: ZoomGestureOptions): ComposedGesture {
  const { viewport, reportViewport, changeViewport } = control;

  const isZoomed = (): boolean => {
    'worklet';
    return isViewportZoomed(viewport.get(), layout);
  };
  const moveViewport = (target: Viewport): void => {
    'worklet';
    viewport.set(target);
    scheduleOnRN(reportViewport, target);
  };

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) =>
    moveViewport(zoomViewport(viewport.get(), layout, scaleChange, [focalX, focalY])),
  );
  const pan = Gesture.Pan()
    .minPointers(drawGesture ? 2 : 1)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      if (isZoomed()) {
        moveViewport(panViewport(viewport.get(), layout, [changeX, changeY]));
      }
    });
  if (drawGesture) {
    return Gesture.Simultaneous(pinch, pan, drawGesture);
  }

  const swipe = Gesture.Pan()
    .maxPointers(1)
    .onTouchesDown(({ numberOfTouches }, stateManager) => {
      // iOS ignores a second finger instead of failing, so a pinch back to the whole page would turn it.
      if (numberOfTouches > 1) {
        stateManager.fail();
      }
    })
    .onEnd(({ translationX, translationY }, isSuccessful) => {
      const isHorizontal = Math.abs(translationX) > Math.max(MIN_SWIPE_DISTANCE, Math.abs(translationY));
      if (onSwipe && isSuccessful && isHorizontal && !isZoomed()) {
        scheduleOnRN(onSwipe, -Math.sign(translationX));
      }
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(30)
    .runOnJS(true)
    .onStart(({ x, y }) =>
      changeViewport((current) =>
        isZoomed() ? showWholePage(current) : zoomViewport(current, layout, DOUBLE_TAP_ZOOM, [x, y]),
      ),
    );
  return Gesture.Simultaneous(pinch, pan, swipe, doubleTap);
}
