import { selectParticipant, type Reaction } from '@xinglin/protocol';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { useActiveMeeting } from '@/context/ActiveMeetingContext';
import { useMeetingState } from '@/hooks/useMeetingState';
import { t } from '@/lib/i18n';
import { colors, spacing, type ColorName } from '@/lib/theme';
import { Emoji, EMOJI_LABEL_KEYS } from './Emoji';

const EXPIRY_POLL_INTERVAL_MS = 100;

function EmojiBadge({ emoji, label, fill }: { emoji: string; label: string; fill: ColorName }): ReactElement {
  return (
    <Animated.View
      accessible
      role="img"
      aria-label={label}
      entering={ZoomIn.duration(160)}
      style={[styles.badge, { backgroundColor: colors[fill] }]}
    >
      <Emoji emoji={emoji} size={24} />
    </Animated.View>
  );
}

function ExpiringReaction({ emoji, expiresAt }: Reaction): ReactElement | null {
  const { getServerTimeMs } = useActiveMeeting().socket;
  const expiresAtMs = Date.parse(expiresAt);
  const [hasExpired, setExpired] = useState(getServerTimeMs() >= expiresAtMs);
  // Polled, because the offset of the server's clock may be measured after the reaction has appeared.
  useEffect(() => {
    if (hasExpired) {
      return;
    }
    const timer = setInterval(() => setExpired(getServerTimeMs() >= expiresAtMs), EXPIRY_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [expiresAtMs, getServerTimeMs, hasExpired]);
  return hasExpired ? null : (
    <EmojiBadge emoji={emoji} label={t(EMOJI_LABEL_KEYS[emoji])} fill="callOverlay" />
  );
}

/** The reaction and the raised hand in the top-left corner of a tile. */
export function TileReaction({ participantId }: { participantId: string }): ReactElement {
  const { reaction, handRaisedAt } = useMeetingState((state) => ({
    reaction: state.reactions.find((candidate) => candidate.participantId === participantId),
    handRaisedAt: selectParticipant(state, participantId)?.handRaisedAt,
  }));
  return (
    <View style={styles.corner}>
      {reaction && <ExpiringReaction key={reaction.expiresAt} {...reaction} />}
      {handRaisedAt && <EmojiBadge emoji="✋" label={t('reactions.handRaised')} fill="warningFill" />}
    </View>
  );
}

const styles = StyleSheet.create({
  corner: {
    position: 'absolute',
    top: spacing.small,
    left: spacing.small,
    flexDirection: 'row',
    gap: spacing.tiny,
    pointerEvents: 'none',
  },
  badge: {
    width: 42,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: spacing.medium,
  },
});
