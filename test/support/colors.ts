import sharp from 'sharp';

export const NAMED_COLORS = {
  red: [255, 0, 0],
  lime: [0, 255, 0],
  blue: [0, 0, 255],
  yellow: [255, 255, 0],
  white: [255, 255, 255],
  black: [0, 0, 0],
};

export function findNearestColor(pixel: Buffer, palette: Record<string, number[]> = NAMED_COLORS) {
  const getDistance = (color: number[]) =>
    Math.hypot(...color.map((value, channel) => value - pixel.readUInt8(channel)));
  const [name] = Object.entries(palette).reduce((nearest, entry) =>
    getDistance(entry[1]) < getDistance(nearest[1]) ? entry : nearest,
  );
  return name;
}

/** The nearest named colour of each cell of an image divided into a square grid, row by row. */
export async function readColorGrid(image: Buffer, cellsPerSide = 2) {
  const pixels = await sharp(image)
    .resize(cellsPerSide, cellsPerSide, { fit: 'fill' })
    .removeAlpha()
    .raw()
    .toBuffer();
  return Array.from({ length: cellsPerSide ** 2 }, (_, cellIndex) =>
    findNearestColor(pixels.subarray(cellIndex * 3)),
  );
}
