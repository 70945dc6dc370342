import { selectSelf, type MeetingState } from '@xinglin/protocol';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Icon, Row, Touchable } from '@/components/ui';
import { useMeetingState } from '@/hooks/useMeetingState';
import { selectRoomName } from '@/lib/breakouts/roomName';
import { t } from '@/lib/i18n';
import { getToneStyle, radii, spacing, tones } from '@/lib/theme';
import type { ChatRecipient } from '@/store/chatSlice';

interface RecipientButtonProps {
  recipient: ChatRecipient | null;
  onPress: () => void;
}

function selectEveryoneLabel(state: MeetingState): string {
  const { roomId } = selectSelf(state);
  return roomId ? t('chat.everyoneInRoom', { roomName: selectRoomName(state, roomId) }) : t('chat.everyone');
}

export function RecipientButton({ recipient, onPress }: RecipientButtonProps): ReactElement {
  const everyoneLabel = useMeetingState(selectEveryoneLabel);
  const name = recipient?.displayName ?? everyoneLabel;
  const tone = recipient ? 'notice' : 'success';
  const color = tones[tone].text;
  return (
    <Touchable label={t('chat.sendTo', { name })} style={styles.button} onPress={onPress}>
      <AppText style={styles.prefix}>{t('chat.to')}</AppText>
      <Row gap="tiny" style={[styles.chip, getToneStyle(tone)]}>
        {recipient && <Icon name="lock" size={13} color={color} />}
        <AppText variant="label" color={color} numberOfLines={1}>
          {name}
        </AppText>
        <Icon name="chevron-down" size={16} color={color} />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.small },
  prefix: { flexShrink: 0 },
  chip: { flexShrink: 1, paddingHorizontal: spacing.medium, paddingVertical: 5, borderRadius: radii.round },
});
