import { countCodePoints, MAX_CHAT_TEXT_LENGTH, normalizeMultilineText, selectSelf } from '@xinglin/protocol';
import { randomUUID } from 'expo-crypto';
import type { ReactElement } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { useDispatch } from 'react-redux';
import { AppText, Column, IconButton, Row } from '@/components/ui';
import { useFormFactor } from '@/hooks/useFormFactor';
import { useMeetingState } from '@/hooks/useMeetingState';
import { useAppSelector } from '@/hooks/useStore';
import { t } from '@/lib/i18n';
import { isInViewerRoom } from '@/lib/participants/roster';
import { colors, sizes, spacing, tones } from '@/lib/theme';
import { draftChanged, draftQueued } from '@/store/chatSlice';
import { RecipientButton } from './RecipientButton';

const MIN_COUNTER_LENGTH = 900;

function getDraftError(length: number, isRecipientAbsent: boolean): string | null {
  if (isRecipientAbsent) {
    return t('chat.recipientLeft');
  }
  return length > MAX_CHAT_TEXT_LENGTH ? t('chat.tooLong', { maxLength: MAX_CHAT_TEXT_LENGTH }) : null;
}

/**
 * Only the button sends, and the field has no `maxLength`, so neither the Enter that confirms an IME
 * candidate nor a composition at the limit can submit or cut the text.
 */
export function Composer({ onChangeRecipient }: { onChangeRecipient: () => void }): ReactElement {
  const dispatch = useDispatch();
  const { isShort } = useFormFactor();
  const draft = useAppSelector(({ chat }) => chat.draft);
  const recipient = useAppSelector(({ chat }) => chat.recipient);
  const roomId = useMeetingState((state) => selectSelf(state).roomId);
  const isRecipientAbsent = useMeetingState(
    (state) => recipient !== null && !isInViewerRoom(state, recipient.id),
  );
  const text = normalizeMultilineText(draft);
  const length = countCodePoints(text);
  const error = getDraftError(length, isRecipientAbsent);
  // A phone held sideways needs the recipient's row for messages.
  const isSingleRow = isShort && length < MIN_COUNTER_LENGTH;
  return (
    <Column gap="tiny" style={styles.composer}>
      {!isSingleRow && (
        <Row gap="small" justify="space-between">
          <RecipientButton recipient={recipient} onPress={onChangeRecipient} />
          {length >= MIN_COUNTER_LENGTH && (
            <AppText variant="caption" isTabular style={styles.counter}>
              {`${length} / ${MAX_CHAT_TEXT_LENGTH}`}
            </AppText>
          )}
        </Row>
      )}
      {isSingleRow && recipient && error === null && (
        <AppText variant="captionStrong" color={tones.notice.text} numberOfLines={1}>
          {t('chat.sendTo', { name: recipient.displayName })}
        </AppText>
      )}
      <Row gap="small" align="flex-end">
        {isSingleRow && (
          <IconButton
            icon={recipient ? 'lock' : 'users'}
            label={t('chat.sendTo', { name: recipient?.displayName ?? t('chat.everyone') })}
            onPress={onChangeRecipient}
          />
        )}
        <TextInput
          multiline
          disableFullscreenUI
          aria-label={t('chat.message')}
          placeholder={t('chat.message')}
          placeholderTextColor={colors.placeholder}
          maxFontSizeMultiplier={2}
          value={draft}
          style={[styles.input, isShort && styles.shortInput, error !== null && styles.invalidInput]}
          onChangeText={(value) => dispatch(draftChanged(value))}
        />
        <IconButton
          variant="primary"
          icon="arrow-up"
          label={t('chat.send')}
          isDisabled={length === 0 || error !== null}
          onPress={() => dispatch(draftQueued({ id: randomUUID(), roomId, text, queuedAtMs: Date.now() }))}
        />
      </Row>
      {error !== null && (
        <AppText variant="captionStrong" color="dangerText" role="alert" aria-live="polite">
          {error}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  composer: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.medium },
  counter: { flexShrink: 0 },
  input: {
    flex: 1,
    minHeight: sizes.touchTarget,
    maxHeight: 128,
    paddingHorizontal: spacing.card,
    paddingTop: 10,
    paddingBottom: 10,
    borderWidth: 1,
    borderRadius: sizes.touchTarget / 2,
    borderColor: colors.inputBorder,
    fontSize: 16,
    color: colors.text,
    backgroundColor: colors.card,
  },
  shortInput: { maxHeight: sizes.touchTarget },
  invalidInput: { borderColor: colors.danger },
});
