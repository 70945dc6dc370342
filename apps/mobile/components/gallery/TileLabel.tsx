import type { Participant } from '@xinglin/protocol';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon } from '@/components/ui';
import { useActiveMeeting } from '@/context/ActiveMeetingContext';
import { t } from '@/lib/i18n';
import { formatParticipantName } from '@/lib/participants/roster';
import { colors, spacing } from '@/lib/theme';

interface TileLabelProps {
  participant: Participant;
  isSpeaking: boolean;
  /** A screen reader's alternative to the long press on the tile. */
  onOpenMenu: () => void;
}

export function TileLabel({ participant, isSpeaking, onOpenMenu }: TileLabelProps): ReactElement {
  const selfId = useActiveMeeting().grant.participantId;
  const name = formatParticipantName(participant, selfId);
  const showsRole = participant.role !== 'guest' && participant.id !== selfId;
  return (
    <View style={styles.anchor}>
      <View
        accessible
        accessibilityActions={[{ name: 'openMenu', label: t('gallery.tileOptions') }]}
        style={styles.label}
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
          {showsRole ? `${name} · ${t(`participants.${participant.role}`)}` : name}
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
  label: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tiny,
    paddingHorizontal: spacing.small,
    paddingVertical: spacing.tiny,
    borderRadius: spacing.small,
    backgroundColor: colors.callOverlay,
  },
});
