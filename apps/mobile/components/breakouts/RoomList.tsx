import type { BreakoutStatus } from '@xinglin/protocol';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { panelStyles } from '@/components/call/PanelBody';
import { DragPreview } from '@/components/gallery/DragPreview';
import { AppText } from '@/components/ui';
import { useCommand } from '@/hooks/useCommand';
import { useDragAndDrop, type Pointer } from '@/hooks/useDragAndDrop';
import { useMeetingState } from '@/hooks/useMeetingState';
import { selectRoomGroups, type RoomGroup, type RoomMember } from '@/lib/breakouts/roomGroups';
import { showMenu } from '@/lib/dialogs';
import { t } from '@/lib/i18n';
import { MemberChip } from './MemberChip';
import { RoomCard } from './RoomCard';

const AUTO_SCROLL_STEP = 10;
const AUTO_SCROLL_INTERVAL_MS = 16;

interface RoomListProps {
  status: BreakoutStatus | null;
  /** Scrolls with the rooms, above them. */
  children: ReactNode;
}

/** The rooms with their members, who are moved by a drag or through a menu. */
export function RoomList({ status, children }: RoomListProps): ReactElement {
  const groups = useMeetingState(selectRoomGroups);
  const assign = useCommand('breakout.assign');
  const scrollRef = useRef<ScrollView>(null);
  const scrollOffsetRef = useRef(0);
  const cardsRef = useRef<(View | null)[]>([]);
  const canMove = status === 'draft' || status === 'open';

  function findGroup({ y }: Pointer): RoomGroup | undefined {
    return groups.find((_group, index) => {
      const frame = cardsRef.current[index]?.getBoundingClientRect();
      return frame && y >= frame.top && y <= frame.bottom;
    });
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
    scrollRef.current?.scrollTo({
      y: scrollOffsetRef.current + direction * AUTO_SCROLL_STEP,
      animated: false,
    });
  }

  const drag = useDragAndDrop({
    findTarget: findGroup,
    onDrop: moveMember,
    edges: { axis: 'y', intervalMs: AUTO_SCROLL_INTERVAL_MS, onHold: scrollList },
  });

  return (
    <View ref={drag.areaRef} style={styles.area}>
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={AUTO_SCROLL_INTERVAL_MS}
        contentContainerStyle={[panelStyles.content, panelStyles.body]}
        onScroll={({ nativeEvent }) => {
          scrollOffsetRef.current = nativeEvent.contentOffset.y;
        }}
      >
        {children}
        {canMove && <AppText variant="caption">{t('breakouts.moveHint')}</AppText>}
        {groups.map((group, index) => (
          <View
            key={group.room?.id ?? 'main'}
            ref={(view) => {
              cardsRef.current[index] = view;
            }}
          >
            <RoomCard group={group} isOpen={status === 'open'} isDropTarget={group === drag.hoveredTarget}>
              {group.members.map((member) => (
                <MemberChip
                  key={member.id}
                  member={member}
                  drag={drag}
                  canMove={canMove}
                  onPress={() => showMoveMenu(member, group)}
                />
              ))}
            </RoomCard>
          </View>
        ))}
      </ScrollView>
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
