import type { Viewport } from '@xinglin/protocol';
import { useCallback, useMemo, useRef, type RefObject } from 'react';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';
import type { PageLayout } from '@/lib/share/viewportChanges';
import { VIEWPORT_INTERVAL_MS } from '@/lib/share/ViewportPublisher';

/** Slightly longer than the interval of the presenter's updates, so that they join into one movement. */
const TIMING = { duration: 1.5 * VIEWPORT_INTERVAL_MS, easing: Easing.linear };

export interface ViewportControl {
  viewport: SharedValue<Viewport>;
  /** Set by the view that shows the viewport, once it has been measured. */
  layoutRef: RefObject<PageLayout | null>;
  animateViewport: (target: Viewport) => void;
  /** Reports a viewport that the user chose. */
  reportViewport: (viewport: Viewport) => void;
  /** Applies, animates and reports a change that the user asked for with a tap. */
  changeViewport: (change: (viewport: Viewport, layout: PageLayout) => Viewport) => void;
}

function animateSharedViewport(viewport: SharedValue<Viewport>, target: Viewport): void {
  'worklet';
  // The geometry has no angles between quarter turns.
  viewport.set(
    viewport.get().rotation === target.rotation ? withTiming({ ...target }, TIMING) : { ...target },
  );
}

/** The viewport on this device. It lives on the UI thread, where gestures change it without a render. */
export function useViewportControl(
  initialViewport: Viewport,
  onUserChange?: (viewport: Viewport) => void,
): ViewportControl {
  const viewport = useSharedValue({ ...initialViewport });
  const layoutRef = useRef<PageLayout>(null);
  const animateViewport = useCallback(
    (target: Viewport) => scheduleOnUI(animateSharedViewport, viewport, target),
    [viewport],
  );
  return useMemo(
    () => ({
      viewport,
      layoutRef,
      animateViewport,
      reportViewport: (changed) => onUserChange?.(changed),
      changeViewport(change) {
        if (layoutRef.current) {
          const target = change(viewport.get(), layoutRef.current);
          animateViewport(target);
          onUserChange?.(target);
        }
      },
    }),
    [viewport, animateViewport, onUserChange],
  );
}
