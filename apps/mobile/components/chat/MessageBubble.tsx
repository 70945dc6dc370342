import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Column, Icon, Row, Touchable, type IconName } from '@/components/ui';
import { t } from '@/lib/i18n';
import { colors, radii, spacing, tones, type ColorName } from '@/lib/theme';

const APPEARANCES = {
  received: { fill: 'card', border: 'neutralBorder', text: 'text' },
  sent: tones.solid,
  private: { ...tones.notice, text: 'text' },
  unsent: tones.success,
  failed: tones.error,
} as const satisfies Record<string, Record<'fill' | 'border' | 'text', ColorName>>;

interface MessageBubbleProps {
  text: string;
  appearance: keyof typeof APPEARANCES;
  isOwn: boolean;
  header: ReactNode;
  footer?: ReactNode;
  onShowMenu: () => void;
}

export function MessageBubble({
  text,
  appearance,
  isOwn,
  header,
  footer,
  onShowMenu,
}: MessageBubbleProps): ReactElement {
  const { fill, border, text: textColor } = APPEARANCES[appearance];
  return (
    <Column role="article" gap="tiny" align={isOwn ? 'flex-end' : 'flex-start'} style={styles.message}>
      {header}
      <Touchable
        label={text}
        style={[
          styles.bubble,
          isOwn ? styles.ownBubble : styles.otherBubble,
          { backgroundColor: colors[fill], borderColor: colors[border] },
        ]}
        onPress={onShowMenu}
        onLongPress={onShowMenu}
      >
        <AppText color={textColor}>{text}</AppText>
      </Touchable>
      {footer}
    </Column>
  );
}

interface MessageNoteProps {
  icon: IconName;
  color: ColorName;
  text: string;
  numberOfLines?: number;
}

/** A line above or below a bubble. */
export function MessageNote({ icon, color, text, numberOfLines }: MessageNoteProps): ReactElement {
  return (
    <Row gap="tiny" style={styles.note}>
      <Icon name={icon} size={13} color={color} />
      <AppText variant="captionStrong" color={color} numberOfLines={numberOfLines}>
        {text}
      </AppText>
    </Row>
  );
}

/** A `recipientName` of `null` means that the viewer is the recipient. */
export function PrivateNote({ recipientName }: { recipientName: string | null }): ReactElement {
  const text = recipientName === null ? t('chat.onlyToYou') : t('chat.onlyTo', { name: recipientName });
  return <MessageNote icon="lock" color="noticeText" text={text} numberOfLines={1} />;
}

const styles = StyleSheet.create({
  message: { paddingVertical: 6 },
  bubble: {
    maxWidth: '86%',
    paddingHorizontal: 14,
    paddingVertical: spacing.small,
    borderWidth: 1,
    borderRadius: radii.card,
  },
  ownBubble: { borderBottomRightRadius: spacing.tiny },
  otherBubble: { borderBottomLeftRadius: spacing.tiny },
  note: { maxWidth: '86%' },
});
