import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Button, Row } from '@/components/ui';
import { useFormFactor } from '@/hooks/useFormFactor';
import { useInvite } from '@/hooks/useInvite';
import { useMeetingState } from '@/hooks/useMeetingState';
import { t } from '@/lib/i18n';
import { selectParticipantIds } from '@/lib/participants/roster';
import { colors, radii, spacing } from '@/lib/theme';

export function InvitePrompt(): ReactElement | null {
  const isAlone = useMeetingState((state) => selectParticipantIds(state, 'admitted').length === 1);
  const sendInvitation = useInvite();
  const { isShort } = useFormFactor();
  if (!isAlone) {
    return null;
  }
  return (
    <Row gap="medium" style={[styles.prompt, isShort ? styles.cornerPosition : styles.centerPosition]}>
      <AppText variant="captionStrong" color="callText">
        {t('gallery.alone')}
      </AppText>
      <Button size="small" icon="user-plus" label={t('invitation.invite')} onPress={sendInvitation} />
    </Row>
  );
}

const styles = StyleSheet.create({
  prompt: {
    position: 'absolute',
    maxWidth: '92%',
    padding: 6,
    paddingLeft: spacing.card,
    borderRadius: radii.sheet,
    backgroundColor: colors.callOverlay,
  },
  centerPosition: { bottom: 56, alignSelf: 'center' },
  // On a phone held sideways, the centre position would cover the user's face.
  cornerPosition: { right: spacing.card, bottom: spacing.card },
});
