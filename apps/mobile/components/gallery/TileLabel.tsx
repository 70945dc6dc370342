import type { Participant } from '@xinglin/protocol';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon } from '@/components/ui';
import { useActiveMeeting } from '@/context/ActiveMeetingContext';
import { t } from '@/lib/i18n';
import { spacing } from '@/lib/theme';
import { tileStyles } from './tileStyles';

// A narrower tile has space for the name alone.
const MIN_FULL_LABEL_TILE_WIDTH = 165;
const TEXT_PROPS = { variant: 'badge', color: 'callText', maxFontSizeMultiplier: 1.4 } as const;

interface TileLabelProps {
  participant: Participant;
  tileWidth: number;
  isSpeaking: boolean;
  /** A screen reader's alternative to the long press on the tile. */
  onOpenMenu: () => void;
}

/** What follows the name. It is separate text, so that a long name does not truncate it. */
function formatSuffix({ id, role }: Participant, selfId: string): string {
  if (id === selfId) {
    return t('participants.self', { name: '' });
  }
  return role === 'guest' ? '' : ` · ${t(`participants.${role}`)}`;
}

export function TileLabel({ participant, tileWidth, isSpeaking, onOpenMenu }: TileLabelProps): ReactElement {
  const selfId = useActiveMeeting().grant.participantId;
  const isCompact = tileWidth < MIN_FULL_LABEL_TILE_WIDTH;
  const suffix = isCompact ? '' : formatSuffix(participant, selfId);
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
        <View style={styles.text}>
          <AppText {...TEXT_PROPS} numberOfLines={1}>
            {isCompact && participant.id === selfId ? t('chat.you') : participant.displayName}
          </AppText>
          {suffix !== '' && (
            <AppText {...TEXT_PROPS} style={styles.suffix}>
              {suffix}
            </AppText>
          )}
        </View>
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
  text: { flexShrink: 1, flexDirection: 'row' },
  suffix: { flexShrink: 0 },
  compactLabel: { paddingHorizontal: 6 },
});
