import { MAX_FILE_BYTES, MAX_FILE_MEGABYTES } from '@xinglin/protocol';
import { randomUUID } from 'expo-crypto';
import { launchImageLibraryAsync, type ImagePickerAsset } from 'expo-image-picker';
import { backgroundChosen, backgroundRemoved, backgroundUploaded } from '@/store/preferencesSlice';
import { convertToJpeg } from '../convertToJpeg';
import { t } from '../i18n';
import type { AppServices } from '../services';
import { showToast } from '../toasts';
import { buildUploadUri, getUploadFileName } from './images';

const MAX_UPLOAD_COUNT = 12;
/** The camera's longer side, so that the image covers a frame in either orientation. */
const MAX_SHORTER_SIDE = 1280;
const JPEG_QUALITY = 0.8;

function convertToSmallJpeg({ uri, width, height }: ImagePickerAsset): Promise<string> {
  const maxSize = width < height ? { width: MAX_SHORTER_SIDE } : { height: MAX_SHORTER_SIDE };
  return convertToJpeg(uri, JPEG_QUALITY, Math.min(width, height) > MAX_SHORTER_SIDE ? maxSize : undefined);
}

/** Lets the user pick a photo, keeps a copy of it and makes it the background. A refusal shows as a toast. */
export async function addBackground({ adapters, store }: AppServices): Promise<void> {
  if (store.getState().preferences.uploadedBackgroundUris.length >= MAX_UPLOAD_COUNT) {
    showToast(t('backgrounds.tooMany', { count: MAX_UPLOAD_COUNT }), 'danger');
    return;
  }
  try {
    const photo = (await launchImageLibraryAsync({ mediaTypes: 'images' })).assets?.[0];
    if (!photo) {
      return;
    }
    if ((photo.fileSize ?? 0) > MAX_FILE_BYTES) {
      showToast(t('backgrounds.tooLarge', { megabytes: MAX_FILE_MEGABYTES }), 'danger');
      return;
    }
    const fileName = `${randomUUID()}.jpg`;
    await adapters.media.backgroundStorage.saveImage(fileName, await convertToSmallJpeg(photo));
    const imageUri = buildUploadUri(fileName);
    store.dispatch(backgroundUploaded(imageUri));
    store.dispatch(backgroundChosen({ kind: 'image', imageUri }));
  } catch {
    showToast(t('backgrounds.unreadable'), 'danger');
  }
}

export function removeBackground({ adapters, store }: AppServices, imageUri: string): void {
  store.dispatch(backgroundRemoved(imageUri));
  adapters.media.backgroundStorage.deleteImage(getUploadFileName(imageUri));
}
