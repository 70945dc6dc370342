const FRAME_INTERVAL_MS = 500;

export function toDataUri(svg: string): string {
  return `data:image/svg+xml,${encodeURIComponent(svg.trim())}`;
}

/** A video stream that shows an SVG drawing until its track is stopped. */
export function createDrawingStream(svg: string): MediaStream {
  const canvas = document.createElement('canvas');
  const context = canvas.getContext('2d');
  const stream = canvas.captureStream();
  const image = new Image();

  // A canvas emits a frame only when it is drawn on, and a video element attached later needs one.
  function drawFrame(): void {
    if (stream.active) {
      context?.drawImage(image, 0, 0);
      setTimeout(drawFrame, FRAME_INTERVAL_MS);
    }
  }

  image.addEventListener('load', () => {
    Object.assign(canvas, { width: image.width, height: image.height });
    drawFrame();
  });
  image.src = toDataUri(svg);
  return stream;
}
