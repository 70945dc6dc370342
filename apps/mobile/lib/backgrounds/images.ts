import dawn from '@/assets/backgrounds/dawn.jpg';
import grove from '@/assets/backgrounds/grove.jpg';
import lake from '@/assets/backgrounds/lake.jpg';
import mint from '@/assets/backgrounds/mint.jpg';
import office from '@/assets/backgrounds/office.jpg';
import { t } from '../i18n';
import type { BackgroundStorage } from './adapters';
import type { ImageSource } from './VirtualBackground';

// Preferences hold `library:NAME` or `upload:FILE_NAME`, because an update moves the app's files on iOS.
const UPLOAD_SCHEME = 'upload:';

export const LIBRARY_IMAGES = [
  { uri: 'library:office', label: t('backgrounds.office'), source: office },
  { uri: 'library:lake', label: t('backgrounds.lake'), source: lake },
  { uri: 'library:grove', label: t('backgrounds.grove'), source: grove },
  { uri: 'library:dawn', label: t('backgrounds.dawn'), source: dawn },
  { uri: 'library:mint', label: t('backgrounds.mint'), source: mint },
];

export function buildUploadUri(fileName: string): string {
  return UPLOAD_SCHEME + fileName;
}

export function getUploadFileName(imageUri: string): string {
  return imageUri.slice(UPLOAD_SCHEME.length);
}

export function getImageSource(imageUri: string, storage: BackgroundStorage): ImageSource {
  const libraryImage = LIBRARY_IMAGES.find(({ uri }) => uri === imageUri);
  return libraryImage?.source ?? storage.getImageUri(getUploadFileName(imageUri));
}
