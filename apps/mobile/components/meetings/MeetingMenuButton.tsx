import type { HostedMeeting } from '@xinglin/protocol';
import type { ReactElement } from 'react';
import { IconButton } from '@/components/ui';
import { useAdapters } from '@/context/ServicesContext';
import { useDeleteMeeting } from '@/hooks/queries/meetings';
import { showDialog, showMenu } from '@/lib/dialogs';
import { t } from '@/lib/i18n';
import { copyMeetingNumber, shareInvitation } from '@/lib/invitations';
import { navigationRef } from '@/lib/navigation';
import { showErrorToast, showSuccessToast } from '@/lib/toasts';

export function MeetingMenuButton({ meeting }: { meeting: HostedMeeting }): ReactElement {
  const adapters = useAdapters();
  const deletion = useDeleteMeeting();
  const isOpen = meeting.status !== 'ended';

  function deleteMeeting(): void {
    deletion.mutateAsync(meeting.id).then(() => showSuccessToast(t('meetings.deleted')), showErrorToast);
  }

  function confirmDeletion(): void {
    showDialog({
      title: t('meetings.deleteTitle'),
      message: t('meetings.deleteMessage', { title: meeting.title }),
      actions: [{ label: t('common.delete'), variant: 'danger', onPress: deleteMeeting }],
    });
  }

  function openMenu(): void {
    showMenu({
      title: meeting.title,
      actions: [
        isOpen && {
          icon: 'user-plus',
          label: t('invitation.invite'),
          onPress: () => shareInvitation(adapters, meeting, meeting.invitationToken),
        },
        { icon: 'copy', label: t('meetings.copyNumber'), onPress: () => copyMeetingNumber(meeting) },
        isOpen && {
          icon: 'edit-2',
          label: t('meetings.edit'),
          onPress: () => navigationRef.navigate('MeetingEditor', { meeting }),
        },
        meeting.status !== 'live' && {
          icon: 'trash-2',
          label: t('common.delete'),
          isDestructive: true,
          onPress: confirmDeletion,
        },
      ],
    });
  }

  return (
    <IconButton
      icon="more-vertical"
      variant="text"
      label={t('meetings.actions', { title: meeting.title })}
      isLoading={deletion.isPending}
      onPress={openMenu}
    />
  );
}
