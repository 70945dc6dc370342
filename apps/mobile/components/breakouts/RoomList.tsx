import type { BreakoutStatus } from '@xinglin/protocol';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { panelStyles } from '@/components/call/PanelBody';
import { DragPreview } from '@/components/gallery/DragPreview';
import { AppText, Column } from '@/components/ui';
import { useCommand } from '@/hooks/useCommand';
import { useDragAndDrop, type Pointer } from '@/hooks/useDragAndDrop';
import { useMeetingState } from '@/hooks/useMeetingState';
import {
  selectRoomGroups,
  splitIntoCells,
  type RoomCell,
  type RoomGroup,
  type RoomMember,
} from '@/lib/breakouts/roomGroups';
import { showMenu } from '@/lib/dialogs';
import { t } from '@/lib/i18n';
import { MemberChip } from './MemberChip';
import { RoomCard } from './RoomCard';

const AUTO_SCROLL_STEP = 10;
const AUTO_SCROLL_INTERVAL_MS = 16;
const CELL_BATCH_SIZE = 3;
// In heights of the list. The dragged chip owns the gesture, so nothing may unmount during a drag.
const WINDOW_SIZE = 3;
const DRAG_WINDOW_SIZE = 1000;

interface RoomListProps {
  status: BreakoutStatus | null;
  /** Scrolls with the rooms, above them. */
  children: ReactNode;
}

/** The rooms with their members, who are moved by a drag or through a menu. */
export function RoomList({ status, children }: RoomListProps): ReactElement {
  const groups = useMeetingState(selectRoomGroups);
  const assign = useCommand('breakout.assign');
  const listRef = useRef<FlatList<RoomCell>>(null);
  const scrollOffsetRef = useRef(0);
  const cellViewsRef = useRef(new Map<string, View | null>());
  const cells = splitIntoCells(groups);
  const canMove = status === 'draft' || status === 'open';

  function findGroup({ y }: Pointer, area: DOMRect): RoomGroup | undefined {
    // Above and below the list there are rooms that the user cannot see.
    if (y < area.top || y > area.bottom) {
      return undefined;
    }
    const cell = cells.find(({ key }) => {
      const frame = cellViewsRef.current.get(key)?.getBoundingClientRect();
      return frame && y >= frame.top && y <= frame.bottom;
    });
    return cell?.group;
  }

  function moveMember(participantId: string, { room, members }: RoomGroup): void {
    if (!members.some(({ id }) => id === participantId)) {
      assign.mutate({ participantId, roomId: room?.id ?? null });
    }
  }

  function showMoveMenu(member: RoomMember, currentGroup: RoomGroup): void {
    showMenu({
      title: t('breakouts.moveTitle', { name: member.name }),
      actions: groups
        .filter((group) => group !== currentGroup)
        .map((group) => ({
          label: group.title,
          icon: group.room ? 'columns' : 'home',
          onPress: () => moveMember(member.id, group),
        })),
    });
  }

  function scrollList(direction: number): void {
    listRef.current?.scrollToOffset({
      offset: scrollOffsetRef.current + direction * AUTO_SCROLL_STEP,
      animated: false,
    });
  }

  const drag = useDragAndDrop({
    findTarget: findGroup,
    onDrop: moveMember,
    edges: { axis: 'y', intervalMs: AUTO_SCROLL_INTERVAL_MS, onHold: scrollList },
  });

  function renderCell({ item: cell }: { item: RoomCell }): ReactElement {
    return (
      <View ref={(view) => void cellViewsRef.current.set(cell.key, view)}>
        <RoomCard cell={cell} isOpen={status === 'open'} isDropTarget={cell.group === drag.hoveredTarget}>
          {cell.members.map((member) => (
            <MemberChip
              key={member.id}
              member={member}
              drag={drag}
              canMove={canMove}
              onPress={() => showMoveMenu(member, cell.group)}
            />
          ))}
        </RoomCard>
      </View>
    );
  }

  return (
    <View ref={drag.areaRef} style={styles.area}>
      <FlatList
        ref={listRef}
        data={cells}
        renderItem={renderCell}
        initialNumToRender={CELL_BATCH_SIZE}
        maxToRenderPerBatch={CELL_BATCH_SIZE}
        windowSize={drag.draggedItem ? DRAG_WINDOW_SIZE : WINDOW_SIZE}
        // Android would cancel the gesture of a chip that scrolls out of view.
        removeClippedSubviews={false}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={AUTO_SCROLL_INTERVAL_MS}
        contentContainerStyle={panelStyles.content}
        onScroll={({ nativeEvent }) => {
          scrollOffsetRef.current = nativeEvent.contentOffset.y;
        }}
        ListHeaderComponent={
          <Column gap="medium">
            {children}
            {canMove && <AppText variant="caption">{t('breakouts.moveHint')}</AppText>}
          </Column>
        }
      />
      {drag.draggedItem && (
        <DragPreview
          participantId={drag.draggedItem.id}
          area={drag.draggedItem.area}
          pointer={drag.pointer}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ area: { flex: 1 } });
