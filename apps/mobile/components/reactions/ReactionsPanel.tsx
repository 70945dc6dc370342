import { REACTION_EMOJIS, selectSelf, type ReactionEmoji } from '@xinglin/protocol';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { PanelBody } from '@/components/call/PanelBody';
import { Button, Row, Touchable } from '@/components/ui';
import { useCommand } from '@/hooks/useCommand';
import { useMeetingState } from '@/hooks/useMeetingState';
import { playHaptic } from '@/lib/haptics';
import { t } from '@/lib/i18n';
import { colors, radii, sizes } from '@/lib/theme';
import { panelClosed } from '@/store/callSlice';
import { Emoji, EMOJI_LABEL_KEYS } from './Emoji';

/** Each choice closes the panel, which would cover the tile that shows it. */
export function ReactionsPanel(): ReactElement {
  const dispatch = useDispatch();
  const self = useMeetingState(selectSelf);
  const setReaction = useCommand('reaction.set');
  const raiseHand = useCommand('participant.raiseHand');
  const lowerHand = useCommand('participant.lowerHand');
  const handLabel = t(self.handRaisedAt ? 'reactions.lowerHand' : 'reactions.raiseHand');

  function closePanel(): void {
    playHaptic('controlToggled');
    dispatch(panelClosed());
  }

  function sendReaction(emoji: ReactionEmoji): void {
    setReaction.mutate({ emoji });
    closePanel();
  }

  function toggleHand(): void {
    if (self.handRaisedAt) {
      lowerHand.mutate({ participantId: self.id });
    } else {
      raiseHand.mutate({});
    }
    closePanel();
  }

  return (
    <PanelBody>
      <Row gap="tiny" justify="space-between">
        {REACTION_EMOJIS.map((emoji) => (
          <Touchable
            key={emoji}
            label={t(EMOJI_LABEL_KEYS[emoji])}
            style={styles.emojiButton}
            onPress={() => sendReaction(emoji)}
          >
            <Emoji emoji={emoji} size={28} />
          </Touchable>
        ))}
      </Row>
      <Button variant="tonal" label={`✋ ${handLabel}`} accessibilityLabel={handLabel} onPress={toggleHand} />
    </PanelBody>
  );
}

const styles = StyleSheet.create({
  emojiButton: {
    flex: 1,
    height: sizes.input,
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: radii.input,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
});
