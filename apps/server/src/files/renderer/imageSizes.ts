import type { Size } from '@xinglin/protocol';

// A phone decodes the detail image whole: 13 megapixels take 52 MB, and keep a 12-megapixel photo unscaled.
const MAX_DETAIL_PIXELS = 13_000_000;
const MAX_DETAIL_SIDE = 8192;
const MAX_PREVIEW_PIXELS = 600_000;

export function scaleSize({ width, height }: Size, scale: number): Size {
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

function limitSize(size: Size, maxPixels: number): Size {
  const pixelScale = Math.sqrt(maxPixels / (size.width * size.height));
  const sideScale = MAX_DETAIL_SIDE / Math.max(size.width, size.height);
  return scaleSize(size, Math.min(1, pixelScale, sideScale));
}

export function getDetailSize(sourceSize: Size): Size {
  return limitSize(sourceSize, MAX_DETAIL_PIXELS);
}

export function getPreviewSize(detailSize: Size): Size {
  return limitSize(detailSize, MAX_PREVIEW_PIXELS);
}
