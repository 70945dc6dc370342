import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Button } from '@/components/ui';
import { useCommand } from '@/hooks/useCommand';
import { showDialog } from '@/lib/dialogs';
import { t } from '@/lib/i18n';
import { showSuccessToast } from '@/lib/toasts';

export function MuteAllButton({ style }: { style?: StyleProp<ViewStyle> }): ReactElement {
  const muteAll = useCommand('participant.muteAll');

  function muteRoom(): void {
    muteAll.mutate({}, { onSuccess: () => showSuccessToast(t('participants.mutedAll')) });
  }

  function confirmMuteAll(): void {
    showDialog({
      title: t('participants.muteAllTitle'),
      message: t('participants.muteAllMessage'),
      actions: [{ label: t('participants.muteAll'), onPress: muteRoom }],
    });
  }

  return (
    <Button
      variant="tonal"
      icon="mic-off"
      label={t('participants.muteAll')}
      isLoading={muteAll.isPending}
      style={style}
      onPress={confirmMuteAll}
    />
  );
}
