import type { Participant } from '@xinglin/protocol';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '@/components/ui';
import { useActiveMeeting } from '@/context/ActiveMeetingContext';
import { useCommand } from '@/hooks/useCommand';
import { showDialog, showMenu, type MenuRequest } from '@/lib/dialogs';
import { t } from '@/lib/i18n';
import { spacing } from '@/lib/theme';

/** What a moderator can do to one admitted participant. */
export function ParticipantMenuButton({ participant }: { participant: Participant }): ReactElement {
  const { id: participantId, displayName: name, role, canPin } = participant;
  const isSelf = useActiveMeeting().grant.participantId === participantId;
  const mute = useCommand('participant.mute');
  const lowerHand = useCommand('participant.lowerHand');
  const setRole = useCommand('participant.setRole');
  const allowPinning = useCommand('participant.allowPinning');
  const remove = useCommand('participant.remove');

  function confirmRemoval(): void {
    showDialog({
      title: t('participants.removeTitle', { name }),
      message: t('participants.removeMessage'),
      actions: [
        {
          label: t('participants.remove'),
          variant: 'danger',
          onPress: () => remove.mutate({ participantId }),
        },
      ],
    });
  }

  const actions: MenuRequest['actions'] = [
    !participant.audioMuted && {
      label: t('participants.mute'),
      icon: 'mic-off',
      onPress: () => mute.mutate({ participantId }),
    },
    participant.handRaisedAt !== null && {
      label: t('reactions.lowerHand'),
      icon: 'arrow-down-circle',
      onPress: () => lowerHand.mutate({ participantId }),
    },
    role === 'guest' && {
      label: t('participants.makeCohost'),
      icon: 'user-check',
      onPress: () => setRole.mutate({ participantId, role: 'cohost' }),
    },
    role === 'cohost' && {
      label: t('participants.withdrawCohost'),
      icon: 'user-minus',
      onPress: () => setRole.mutate({ participantId, role: 'guest' }),
    },
    {
      label: t(canPin ? 'participants.disallowPinning' : 'participants.allowPinning'),
      icon: 'bookmark',
      onPress: () => allowPinning.mutate({ participantId, canPin: !canPin }),
    },
    role !== 'host' &&
      !isSelf && {
        label: t('participants.remove'),
        icon: 'user-x',
        isDestructive: true,
        onPress: confirmRemoval,
      },
  ];

  return (
    <IconButton
      variant="text"
      icon="more-vertical"
      label={t('participants.manage', { name })}
      isLoading={[mute, lowerHand, setRole, allowPinning, remove].some(({ isPending }) => isPending)}
      style={styles.button}
      onPress={() => showMenu({ title: name, actions })}
    />
  );
}

const styles = StyleSheet.create({
  // The touch target overlaps the gap beside it, which leaves more of the row for the name.
  button: { marginHorizontal: -spacing.medium },
});
