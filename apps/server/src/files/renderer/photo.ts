import { MAX_IMAGE_MEGAPIXELS, type Size } from '@xinglin/protocol';
import sharp, { type Sharp } from 'sharp';
import { getDetailSize } from './imageSizes';
import { RenderError } from './messages';

// The cache would keep deleted originals open.
sharp.cache(false);

/** Reads only the header. */
export async function measurePhoto(sourcePath: string): Promise<Size> {
  const { width, height } = (await sharp(sourcePath, { limitInputPixels: false }).metadata()).autoOrient;
  if (width * height > MAX_IMAGE_MEGAPIXELS * 1e6) {
    throw new RenderError('file_pixel_limit_exceeded', `The photo is ${width} by ${height} pixels`);
  }
  return getDetailSize({ width, height });
}

/** The result is upright, in sRGB and without metadata. */
export function drawPhoto(sourcePath: string, { width, height }: Size): Sharp {
  // The default also fails on warnings, which intact photos from some phone cameras cause.
  return sharp(sourcePath, { autoOrient: true, failOn: 'error' })
    .resize(width, height, { fit: 'fill' })
    .flatten({ background: 'white' });
}
