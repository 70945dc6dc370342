import { useCallback, useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
import type { View } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { playHaptic } from '@/lib/haptics';

const EDGE_WIDTH = 36;

/** In window coordinates. */
export interface Pointer {
  x: number;
  y: number;
}

/** -1 is the left or top edge, 1 the right or bottom edge, and 0 neither. */
type EdgeDirection = -1 | 0 | 1;

interface DragOptions<Target> {
  findTarget: (pointer: Pointer, area: DOMRect) => Target | undefined;
  onDrop: (itemId: string, target: Target) => void;
  /** `onHold` runs every `intervalMs` while an item is held at an edge of the area. */
  edges: { axis: 'x' | 'y'; intervalMs: number; onHold: (direction: EdgeDirection) => void };
}

export interface DragAndDrop<Target> {
  /** For the view within which items are dragged. */
  areaRef: RefObject<View | null>;
  draggedItem: { id: string; area: DOMRect } | null;
  hoveredTarget: Target | undefined;
  pointer: SharedValue<Pointer>;
  createGesture: (findItemId: (pointer: Pointer, area: DOMRect) => string | undefined) => PanGesture;
  /** Whether the latest touch became a drag, in which case its release is not a tap. */
  hasDragged: () => boolean;
  cancelDrag: () => void;
}

function getEdgeDirection(pointer: Pointer, area: DOMRect, axis: 'x' | 'y'): EdgeDirection {
  const [start, end] = axis === 'x' ? [area.left, area.right] : [area.top, area.bottom];
  if (pointer[axis] < start + EDGE_WIDTH) {
    return -1;
  }
  return pointer[axis] > end - EDGE_WIDTH ? 1 : 0;
}

export function useDragAndDrop<Target>({
  findTarget,
  onDrop,
  edges,
}: DragOptions<Target>): DragAndDrop<Target> {
  const areaRef = useRef<View>(null);
  const pointer = useSharedValue<Pointer>({ x: 0, y: 0 });
  const [draggedItem, setDraggedItem] = useState<DragAndDrop<Target>['draggedItem']>(null);
  const [hoveredTarget, setHoveredTarget] = useState<Target>();
  const [edgeDirection, setEdgeDirection] = useState<EdgeDirection>(0);
  // A quick drag can end before React has rendered its start.
  const touchRef = useRef({ pointer: { x: 0, y: 0 }, item: draggedItem });

  const cancelDrag = useCallback(() => {
    setDraggedItem(null);
    setHoveredTarget(undefined);
    setEdgeDirection(0);
  }, []);

  function beginTouch(touchPointer: Pointer): void {
    touchRef.current = { pointer: touchPointer, item: null };
  }

  function moveItem(touchPointer: Pointer): void {
    const { item } = touchRef.current;
    touchRef.current.pointer = touchPointer;
    if (item) {
      setHoveredTarget(findTarget(touchPointer, item.area));
      setEdgeDirection(getEdgeDirection(touchPointer, item.area, edges.axis));
    }
  }

  function endDrag(isDropped: boolean): void {
    const { item, pointer: touchPointer } = touchRef.current;
    const target = item ? findTarget(touchPointer, item.area) : undefined;
    if (isDropped && item && target !== undefined) {
      onDrop(item.id, target);
    }
    cancelDrag();
  }

  const createGesture: DragAndDrop<Target>['createGesture'] = (findItemId) => {
    function startDrag(): void {
      const area = areaRef.current?.getBoundingClientRect();
      const id = area && findItemId(touchRef.current.pointer, area);
      if (id) {
        touchRef.current.item = { id, area };
        setDraggedItem({ id, area });
        playHaptic('itemLifted');
      }
    }

    return Gesture.Pan()
      .maxPointers(1)
      .onBegin(({ absoluteX: x, absoluteY: y }) => {
        pointer.set({ x, y });
        scheduleOnRN(beginTouch, { x, y });
      })
      .onStart(() => scheduleOnRN(startDrag))
      .onUpdate(({ absoluteX: x, absoluteY: y }) => {
        pointer.set({ x, y });
        scheduleOnRN(moveItem, { x, y });
      })
      .onEnd((_event, isDropped) => scheduleOnRN(endDrag, isDropped));
  };

  const handleEdgeHold = useEffectEvent(() => {
    edges.onHold(edgeDirection);
    moveItem(touchRef.current.pointer);
  });
  useEffect(() => {
    const timer = edgeDirection === 0 ? undefined : setInterval(() => handleEdgeHold(), edges.intervalMs);
    return () => clearInterval(timer);
  }, [edgeDirection, edges.intervalMs]);

  const hasDragged = (): boolean => touchRef.current.item !== null;
  return { areaRef, draggedItem, hoveredTarget, pointer, createGesture, hasDragged, cancelDrag };
}
