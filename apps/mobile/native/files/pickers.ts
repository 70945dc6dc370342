import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { Platform } from 'react-native';
import { convertToJpeg } from '@/lib/convertToJpeg';
import type { FileSource, PickedFile } from '@/lib/files/adapters';
import { reserveCacheFile } from './transfers';

const JPEG_QUALITY = 0.85;
/** Matches the end of a MIME type or of a URI. Phones decode these formats and the server does not. */
const CONVERTED_FORMATS = /[./](hei[cf]|avif|bmp|gif)$/i;

interface Asset {
  uri: string;
  mimeType?: string;
  name?: string | null;
}

/** iOS hands over a temporary copy. Copying that again would leave it outside the cache that `clearCache` empties. */
async function pickDocument(): Promise<Asset[] | null> {
  const copyToCacheDirectory = Platform.OS === 'android';
  const { assets } = await getDocumentAsync({ type: ['application/pdf', 'image/*'], copyToCacheDirectory });
  if (copyToCacheDirectory || !assets?.[0]) {
    return assets;
  }
  const temporaryFile = new File(assets[0].uri);
  const cacheFile = reserveCacheFile(temporaryFile.extension.slice(1));
  await temporaryFile.move(cacheFile);
  return [{ ...assets[0], uri: cacheFile.uri }];
}

const PICKERS: Record<FileSource, () => Promise<Asset[] | null | undefined>> = {
  document: pickDocument,
  async library() {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: true,
      orderedSelection: true,
      shouldDownloadFromNetwork: true,
    });
    return assets?.map((asset) => ({ ...asset, name: asset.fileName }));
  },
  // The photo is written only to the app's cache, never to the camera roll.
  camera: async () => (await launchCameraAsync({ mediaTypes: 'images', quality: JPEG_QUALITY })).assets,
};

export async function pickFiles(source: FileSource): Promise<PickedFile[]> {
  const files: PickedFile[] = [];
  // One at a time, since a decoded photo takes about 50 MB.
  for (const asset of (await PICKERS[source]()) ?? []) {
    const needsConversion = CONVERTED_FORMATS.test(asset.mimeType ?? '') || CONVERTED_FORMATS.test(asset.uri);
    // The server refuses a photo that could not be converted, without affecting those picked with it.
    const uri = needsConversion
      ? await convertToJpeg(asset.uri, JPEG_QUALITY).catch(() => asset.uri)
      : asset.uri;
    files.push({ uri, name: asset.name ?? null, sizeBytes: new File(uri).size });
  }
  return files;
}
