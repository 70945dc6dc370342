import { showDialog } from '../dialogs';
import { t } from '../i18n';

/** Turning the waiting room off in a live meeting admits everyone who is waiting, so it asks first. */
export function confirmWaitingRoomOff(onConfirm: () => void): void {
  showDialog({
    title: t('editor.admitWaitingTitle'),
    message: t('editor.admitWaitingMessage'),
    actions: [{ label: t('editor.admitWaitingConfirm'), onPress: onConfirm }],
  });
}
