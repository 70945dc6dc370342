import type { ShareSession } from '@xinglin/protocol';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { AppText, Icon, Touchable } from '@/components/ui';
import { useCommand } from '@/hooks/useCommand';
import { TILE_GAP } from '@/lib/gallery/tileGeometry';
import { playHaptic } from '@/lib/haptics';
import { getItemIcon, getItemTitle } from '@/lib/share/shareSelectors';
import { colors, radii, sizes, spacing } from '@/lib/theme';

export function ShareTabs({ share }: { share: ShareSession }): ReactElement {
  const activate = useCommand('share.activate');
  const scrollViewRef = useRef<ScrollView>(null);
  const [offsetsByItemId, setOffsetsByItemId] = useState<Record<string, number>>({});
  const activeOffset = offsetsByItemId[share.activeItemId] ?? 0;
  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: Math.max(0, activeOffset - 2 * sizes.touchTarget) });
  }, [activeOffset]);

  function activateItem(itemId: string): void {
    playHaptic('controlToggled');
    activate.mutate({ itemId });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.tabs}
    >
      {share.items.map((item) => {
        const title = getItemTitle(item, share.items);
        const isActive = item.id === share.activeItemId;
        return (
          <Touchable
            key={item.id}
            role="tab"
            label={title}
            aria-selected={isActive}
            style={[styles.tab, isActive && styles.activeTab]}
            onPress={() => activateItem(item.id)}
            onLayout={({ nativeEvent: { layout } }) =>
              setOffsetsByItemId((offsets) => ({ ...offsets, [item.id]: layout.x }))
            }
          >
            <Icon name={getItemIcon(item)} size={16} color="callText" />
            <AppText variant="captionStrong" color="callText" numberOfLines={1} ellipsizeMode="middle">
              {title}
            </AppText>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flex: 1 },
  tabs: { gap: TILE_GAP },
  tab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: TILE_GAP,
    maxWidth: 180,
    paddingHorizontal: spacing.medium,
    borderRadius: radii.round,
    backgroundColor: colors.callTile,
  },
  activeTab: { backgroundColor: colors.primary },
});
