import type { Participant } from '@xinglin/protocol';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon } from '@/components/ui';
import { useActiveMeeting } from '@/context/ActiveMeetingContext';
import { t } from '@/lib/i18n';
import { formatParticipantName } from '@/lib/participants/roster';
import { spacing } from '@/lib/theme';
import { tileStyles } from './tileStyles';

// A narrower tile has space for the name alone.
const MIN_FULL_LABEL_TILE_WIDTH = 150;

interface TileLabelProps {
  participant: Participant;
  tileWidth: number;
  isSpeaking: boolean;
  /** A screen reader's alternative to the long press on the tile. */
  onOpenMenu: () => void;
}

function formatLabel(participant: Participant, selfId: string, isCompact: boolean): string {
  const { id, displayName, role } = participant;
  if (id === selfId) {
    return isCompact ? t('chat.you') : formatParticipantName(participant, selfId);
  }
  return isCompact || role === 'guest' ? displayName : `${displayName} · ${t(`participants.${role}`)}`;
}

export function TileLabel({ participant, tileWidth, isSpeaking, onOpenMenu }: TileLabelProps): ReactElement {
  const selfId = useActiveMeeting().grant.participantId;
  const isCompact = tileWidth < MIN_FULL_LABEL_TILE_WIDTH;
  return (
    <View style={[styles.anchor, isCompact && styles.compactAnchor]}>
      <View
        accessible
        accessibilityActions={[{ name: 'openMenu', label: t('gallery.tileOptions') }]}
        style={[tileStyles.label, isCompact && styles.compactLabel]}
        onAccessibilityAction={onOpenMenu}
      >
        {participant.audioMuted ? (
          <Icon name="mic-off" size={13} color="callMuted" label={t('participants.muted')} />
        ) : (
          <Icon
            name={isSpeaking ? 'volume-2' : 'mic'}
            size={13}
            color="callSpeaking"
            label={t(isSpeaking ? 'participants.speaking' : 'participants.unmuted')}
          />
        )}
        <AppText variant="badge" color="callText" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {formatLabel(participant, selfId, isCompact)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: {
    position: 'absolute',
    left: spacing.small,
    right: spacing.small,
    bottom: spacing.small,
    flexDirection: 'row',
  },
  compactAnchor: { left: spacing.tiny, right: spacing.tiny, bottom: spacing.tiny },
  compactLabel: { paddingHorizontal: 6 },
});
