import type { Size } from '@xinglin/protocol';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useDispatch } from 'react-redux';
import { useDragAndDrop, type Pointer } from '@/hooks/useDragAndDrop';
import { useAppSelector } from '@/hooks/useStore';
import type { VisibleRange } from '@/lib/gallery/promoteSpeaker';
import { findNearestCellIndex, layOutTiles, TILE_GAP } from '@/lib/gallery/tileGeometry';
import { moveTile } from '@/lib/gallery/tileOrder';
import { draftOrderChanged, tileSelected } from '@/store/gallerySlice';
import { DragPreview } from './DragPreview';
import { EditorCell } from './EditorCell';

const PAGE_TURN_INTERVAL_MS = 800;

interface EditorOverlayProps {
  draftOrder: string[];
  range: VisibleRange;
  size: Size;
  onPageTurn: (direction: number) => void;
}

/** Lies over the carousel in edit-layout mode, so that one drag continues while the pages turn. */
export function EditorOverlay({ draftOrder, range, size, onPageTurn }: EditorOverlayProps): ReactElement {
  const dispatch = useDispatch();
  const selectedId = useAppSelector((state) => state.gallery.editor?.selectedId);
  const { firstVisibleIndex, pageSize } = range;
  const cells = layOutTiles(draftOrder.slice(firstVisibleIndex, firstVisibleIndex + pageSize), size);

  function findCellIndex({ x, y }: Pointer, area: DOMRect): number {
    return findNearestCellIndex(cells, x - area.left, y - area.top);
  }

  function moveToCell(participantId: string, cellIndex: number): void {
    dispatch(draftOrderChanged(moveTile(draftOrder, participantId, firstVisibleIndex + cellIndex)));
  }

  const { areaRef, draggedItem, hoveredTarget, pointer, createGesture, hasDragged } = useDragAndDrop({
    findTarget: findCellIndex,
    onDrop: moveToCell,
    edges: { axis: 'x', intervalMs: PAGE_TURN_INTERVAL_MS, onHold: onPageTurn },
  });

  // The other tiles move aside during the drag, which shows where the tile will be dropped.
  const previewDrop = useEffectEvent(moveToCell);
  useEffect(() => {
    if (draggedItem && hoveredTarget !== undefined) {
      previewDrop(draggedItem.id, hoveredTarget);
    }
  }, [draggedItem, hoveredTarget, firstVisibleIndex]);

  function handleTap(participantId: string, cellIndex: number): void {
    if (hasDragged()) {
      return;
    }
    if (selectedId) {
      moveToCell(selectedId, cellIndex);
    } else {
      dispatch(tileSelected(participantId));
    }
  }

  return (
    <GestureDetector
      gesture={createGesture((start, area) => cells[findCellIndex(start, area)]?.participantId)}
    >
      <View ref={areaRef} collapsable={false} style={[styles.overlay, size]}>
        {cells.map((cell, index) => (
          <EditorCell
            key={index}
            {...cell}
            position={firstVisibleIndex + index + 1}
            isSelected={cell.participantId === (draggedItem?.id ?? selectedId)}
            onPress={() => handleTap(cell.participantId, index)}
          />
        ))}
        {draggedItem && (
          <DragPreview participantId={draggedItem.id} area={draggedItem.area} pointer={pointer} />
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ overlay: { position: 'absolute', top: 0, left: TILE_GAP } });
