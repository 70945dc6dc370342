import type { BackgroundAdapter, BackgroundStorage } from '@/lib/backgrounds/adapters';
import { toDataUri } from './drawingStream';

const FRAME_INTERVAL_MS = 100;
const BLUR_RADIUS = 14;

async function loadImage(uri: string): Promise<HTMLImageElement> {
  const image = Object.assign(new Image(), { src: uri });
  await image.decode();
  return image;
}

function drawCovering(context: CanvasRenderingContext2D, image: HTMLImageElement): void {
  const { canvas } = context;
  const scale = Math.max(canvas.width / image.width, canvas.height / image.height);
  const [width, height] = [image.width * scale, image.height * scale];
  context.drawImage(image, (canvas.width - width) / 2, (canvas.height - height) / 2, width, height);
}

/** Stands in for person segmentation: the person is wherever the fixed `silhouetteSvg` is opaque. */
export function createCanvasBackground(silhouetteSvg: string): BackgroundAdapter {
  let backgroundImage: HTMLImageElement | null = null;

  function drawFrame(
    context: CanvasRenderingContext2D,
    video: HTMLVideoElement,
    silhouette: HTMLImageElement,
  ): void {
    // Setting the size also clears the canvas and resets its state.
    Object.assign(context.canvas, { width: video.videoWidth, height: video.videoHeight });
    drawCovering(context, silhouette);
    context.globalCompositeOperation = 'source-in';
    context.drawImage(video, 0, 0);
    context.globalCompositeOperation = 'destination-over';
    if (backgroundImage) {
      drawCovering(context, backgroundImage);
    } else {
      // A blur is transparent at its edges, so they are kept outside the canvas.
      const margin = BLUR_RADIUS * 3;
      context.filter = `blur(${BLUR_RADIUS}px)`;
      context.drawImage(
        video,
        -margin,
        -margin,
        video.videoWidth + 2 * margin,
        video.videoHeight + 2 * margin,
      );
    }
  }

  return {
    async setImage(imageUri) {
      backgroundImage = imageUri === null ? null : await loadImage(imageUri);
    },

    async processCamera(cameraStream) {
      const video = Object.assign(document.createElement('video'), { srcObject: cameraStream, muted: true });
      const [silhouette] = await Promise.all([loadImage(toDataUri(silhouetteSvg)), video.play()]);
      const canvas = document.createElement('canvas');
      const context = canvas.getContext('2d');
      const processedStream = canvas.captureStream();

      function drawUntilStopped(): void {
        if (context && processedStream.active) {
          drawFrame(context, video, silhouette);
          setTimeout(drawUntilStopped, FRAME_INTERVAL_MS);
        } else {
          cameraStream.getTracks().forEach((track) => track.stop());
        }
      }

      drawUntilStopped();
      return processedStream;
    },

    onFrame: () => () => undefined,
  };
}

export const browserBackgroundStorage: BackgroundStorage = {
  async saveImage(fileName, temporaryUri) {
    const image = await loadImage(temporaryUri);
    const canvas = Object.assign(document.createElement('canvas'), {
      width: image.width,
      height: image.height,
    });
    canvas.getContext('2d')?.drawImage(image, 0, 0);
    localStorage.setItem(`background:${fileName}`, canvas.toDataURL('image/jpeg', 0.6));
  },
  getImageUri: (fileName) => localStorage.getItem(`background:${fileName}`) ?? '',
  deleteImage: (fileName) => localStorage.removeItem(`background:${fileName}`),
};
