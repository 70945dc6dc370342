import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import type { BackgroundAdapter, BackgroundStorage } from '@/lib/backgrounds/adapters';
import { virtualBackgroundModule } from '@/modules/virtual-background';
import { deleteIfPresent } from '../deleteIfPresent';
import { toNativeStream } from './webRtc';

/** The name under which the native module registers its frame processor with the binding. */
const VIDEO_EFFECT_NAME = 'virtual-background';
const FIRST_FRAME_TIMEOUT_MS = 10_000;
const DIRECTORY_NAME = 'backgrounds';

function waitForProcessedFrame(signal: AbortSignal): Promise<boolean> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => finishWait(false), FIRST_FRAME_TIMEOUT_MS);
    const subscription = virtualBackgroundModule.addListener('onFrame', () => finishWait(true));
    signal.addEventListener('abort', () => finishWait(false));

    function finishWait(hasFrame: boolean): void {
      clearTimeout(timer);
      subscription.remove();
      resolve(hasFrame);
    }
  });
}

export const nativeBackground: BackgroundAdapter = {
  setImage: (imageUri) => virtualBackgroundModule.setImage(imageUri),
  async processCamera(cameraStream, signal) {
    for (const track of toNativeStream(cameraStream).getVideoTracks()) {
      track._setVideoEffects([VIDEO_EFFECT_NAME]);
    }
    // iOS can still have a raw frame in flight, but none after the first processed one. Android processes no
    // frame until the track has a sink, and the binding's one thread attaches any sink after the processor.
    if (Platform.OS === 'ios' && !(await waitForProcessedFrame(signal))) {
      throw new Error(`No frame was processed before signal aborted or ${FIRST_FRAME_TIMEOUT_MS} ms passed`);
    }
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
  deleteImage: (fileName) => deleteIfPresent(getImageFile(fileName)),
};
