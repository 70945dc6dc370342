import { AppError, assertItemCapacity, selectSelf } from '@xinglin/protocol';
import { randomUUID } from 'expo-crypto';
import { deviceToggled } from '@/store/devicesSlice';
import { isUploadPending, uploadQueued, type Upload } from '@/store/shareSlice';
import { showDialog } from '../dialogs';
import type { FileSource, PickedFile } from '../files/adapters';
import { t } from '../i18n';
import type { ActiveMeeting } from '../meeting/ActiveMeeting';
import type { AppServices } from '../services';
import { selectOwnItems } from './shareSelectors';

/** The names that cameras, photo libraries and WeChat generate, such as IMG_0412.HEIC and 1000004521.jpg. */
const GENERATED_PHOTO_NAME =
  /^((IMG|DSC|PXL|Screenshot|mmexport|wx_camera)[_-]?\d|\d{7,}\.|[\da-f-]{32,}\.)/i;

/** Counts pending uploads too, so that nobody waits for an upload that would be refused at its end. */
function assertCanAddItem(meeting: ActiveMeeting, { store }: AppServices): void {
  const pendingUploads = store.getState().share.uploads.filter(isUploadPending);
  const entries = [...selectOwnItems(meeting.getState()), ...pendingUploads];
  assertItemCapacity(new Set(entries.map(({ id }) => id)).size);
}

function getRoomId(meeting: ActiveMeeting): string | null {
  return selectSelf(meeting.getState()).roomId;
}

/** Resolves to `false` if the user declines the system's prompt. */
export async function shareScreen(meeting: ActiveMeeting, services: AppServices): Promise<boolean> {
  assertCanAddItem(meeting, services);
  const roomId = getRoomId(meeting);
  if (!(await meeting.media.shareScreen())) {
    return false;
  }
  try {
    if (getRoomId(meeting) !== roomId) {
      throw new AppError('share_room_changed', `The participant left room ${roomId} during the prompt`);
    }
    await meeting.socket.sendCommand('share.addScreen', {});
    return true;
  } catch (error) {
    meeting.media.stopScreenShare();
    throw error;
  }
}

async function takePhoto(meeting: ActiveMeeting, services: AppServices): Promise<PickedFile[]> {
  const { adapters, store, activeMeeting } = services;
  if (!(await adapters.media.requestPermission('camera'))) {
    showDialog({
      title: t('files.cameraDeniedTitle'),
      message: t('files.cameraDeniedMessage'),
      actions: [{ label: t('devices.openSettings'), onPress: () => void adapters.openSystemSettings() }],
    });
    return [];
  }
  // The system's camera takes the device from the call, and Android does not hand it back.
  const wasCameraOn = store.getState().devices.enabled.camera;
  store.dispatch(deviceToggled({ device: 'camera', isEnabled: false }));
  try {
    return await adapters.files.pickFiles('camera');
  } finally {
    if (wasCameraOn && activeMeeting.getValue() === meeting) {
      store.dispatch(deviceToggled({ device: 'camera', isEnabled: true }));
    }
  }
}

/** Queues the files that the user picks as one item. Resolves to `false` if they pick none. */
export async function pickAndShareFiles(
  meeting: ActiveMeeting,
  services: AppServices,
  source: FileSource,
): Promise<boolean> {
  assertCanAddItem(meeting, services);
  const roomId = getRoomId(meeting);
  // Without this the first page only appears later.
  meeting.socket.sendRequest('share.prepareUpload', {}).catch(() => undefined);
  const picked = await (source === 'camera'
    ? takePhoto(meeting, services)
    : services.adapters.files.pickFiles(source));
  if (services.activeMeeting.getValue() !== meeting) {
    services.adapters.files.clearCache();
    return false;
  }
  const hasUsefulName = ({ name }: PickedFile): boolean =>
    source === 'document' || (picked.length === 1 && !GENERATED_PHOTO_NAME.test(name ?? ''));
  const files = picked.map((file) => (hasUsefulName(file) ? file : { ...file, name: null }));
  if (files.length > 0) {
    services.store.dispatch(uploadQueued({ id: randomUUID(), roomId, files, fileIds: [] }));
  }
  return files.length > 0;
}

/** Shares an earlier upload in the current room. What the server has of it is not sent again. */
export function requeueUpload(meeting: ActiveMeeting, { store }: AppServices, upload: Upload): void {
  store.dispatch(uploadQueued({ ...upload, roomId: getRoomId(meeting) }));
}

export function omitCurrentFile(upload: Upload): Upload {
  const files = upload.files.filter((_file, index) => index !== upload.fileIndex);
  return { ...upload, files, fileIds: upload.fileIds.slice(0, upload.fileIndex) };
}
