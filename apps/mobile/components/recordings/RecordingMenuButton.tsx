import type { Recording } from '@xinglin/protocol';
import type { ReactElement } from 'react';
import { IconButton } from '@/components/ui';
import { useDeleteRecording } from '@/hooks/queries/recordings';
import type { RecordingShare } from '@/hooks/useRecordingShare';
import { showDialog, showMenu } from '@/lib/dialogs';
import { t } from '@/lib/i18n';
import { getRecordingName } from '@/lib/recordings/recordingText';
import { showErrorToast, showSuccessToast } from '@/lib/toasts';

interface RecordingMenuButtonProps {
  recording: Recording;
  share: RecordingShare;
  onPlay: () => void;
}

export function RecordingMenuButton({ recording, share, onPlay }: RecordingMenuButtonProps): ReactElement {
  const deletion = useDeleteRecording(recording.id);
  const name = getRecordingName(recording);
  const isReady = recording.status === 'ready';

  function deleteRecording(): void {
    deletion.mutateAsync().then(() => showSuccessToast(t('recordings.deleted')), showErrorToast);
  }

  function confirmDeletion(): void {
    showDialog({
      title: t('recordings.deleteTitle'),
      message: t('recordings.deleteMessage', { name }),
      actions: [{ label: t('common.delete'), variant: 'danger', onPress: deleteRecording }],
    });
  }

  function openMenu(): void {
    showMenu({
      title: name,
      actions: [
        isReady && { icon: 'play', label: t('recordings.play'), onPress: onPlay },
        isReady &&
          share.progress === null && {
            icon: 'share-2',
            label: t('recordings.share'),
            onPress: share.startShare,
          },
        { icon: 'trash-2', label: t('common.delete'), isDestructive: true, onPress: confirmDeletion },
      ],
    });
  }

  return (
    <IconButton
      icon="more-vertical"
      variant="text"
      label={t('recordings.actions', { name })}
      isLoading={deletion.isPending}
      onPress={openMenu}
    />
  );
}
