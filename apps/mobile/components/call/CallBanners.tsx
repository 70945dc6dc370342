import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { BreakoutBanner } from '@/components/breakouts/BreakoutBanner';
import { ConnectionBanner } from '@/components/connection/ConnectionBanner';
import { InterruptionBanner } from '@/components/devices/InterruptionBanner';
import { PermissionBanner } from '@/components/devices/PermissionBanner';
import { ArrivalBanner } from '@/components/participants/ArrivalBanner';
import { ShareBanner } from '@/components/share/ShareBanner';
import { useIsKeyboardCompact } from '@/hooks/useIsKeyboardCompact';
import { TILE_GAP } from '@/lib/gallery/tileGeometry';

/** The notices and prompts above the stage, most urgent first. Each renders nothing while it does not apply. */
export function CallBanners(): ReactElement {
  const isKeyboardCompact = useIsKeyboardCompact();
  return (
    <ScrollView
      bounces={false}
      style={[styles.scroller, isKeyboardCompact && styles.hidden]}
      contentContainerStyle={styles.banners}
    >
      <ConnectionBanner />
      <InterruptionBanner />
      <ShareBanner />
      <ArrivalBanner />
      <BreakoutBanner />
      <PermissionBanner isDismissible />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, maxHeight: '30%' },
  // Still mounted, so that a dismissed banner stays dismissed.
  hidden: { display: 'none' },
  banners: { gap: TILE_GAP, paddingHorizontal: TILE_GAP, paddingBottom: TILE_GAP },
});
