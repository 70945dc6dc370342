import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

/** Returns the URI of an upright copy without metadata. One side in `size` keeps the aspect ratio. */
export async function convertToJpeg(
  uri: string,
  quality: number,
  size?: { width: number } | { height: number },
): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  if (size) {
    context.resize(size);
  }
  const image = await context.renderAsync();
  try {
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: quality })).uri;
  } finally {
    image.release();
    context.release();
  }
}
