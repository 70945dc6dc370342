import { Directory, File, Paths } from 'expo-file-system';
import type { BackgroundAdapter, BackgroundStorage } from '@/lib/backgrounds/adapters';
import { VIDEO_EFFECT_NAME, virtualBackgroundModule } from '@/modules/virtual-background';
import { toNativeStream } from './webRtc';

const FIRST_FRAME_TIMEOUT_MS = 10_000;
const DIRECTORY_NAME = 'backgrounds';

function waitForProcessedFrame(): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      subscription.remove();
      reject(new Error(`No frame was processed within ${FIRST_FRAME_TIMEOUT_MS} ms`));
    }, FIRST_FRAME_TIMEOUT_MS);
    const subscription = virtualBackgroundModule.addListener('onFrame', () => {
      clearTimeout(timer);
      subscription.remove();
      resolve();
    });
  });
}

export const nativeBackground: BackgroundAdapter = {
  setImage: (imageUri) => virtualBackgroundModule.setImage(imageUri),
  async processCamera(cameraStream) {
    for (const track of toNativeStream(cameraStream).getVideoTracks()) {
      track._setVideoEffects([VIDEO_EFFECT_NAME]);
    }
    // The camera delivers frames in order, so none after the first processed one is raw.
    await waitForProcessedFrame();
    return cameraStream;
  },
  onFrame(listener) {
    const subscription = virtualBackgroundModule.addListener('onFrame', listener);
    return () => subscription.remove();
  },
};

function getImageFile(fileName: string): File {
  return new File(Paths.document, DIRECTORY_NAME, fileName);
}

export const nativeBackgroundStorage: BackgroundStorage = {
  async saveImage(fileName, temporaryUri) {
    new Directory(Paths.document, DIRECTORY_NAME).create({ idempotent: true });
    await new File(temporaryUri).move(getImageFile(fileName));
  },
  getImageUri: (fileName) => getImageFile(fileName).uri,
  deleteImage(fileName) {
    const file = getImageFile(fileName);
    if (file.exists) {
      file.delete();
    }
  },
};
