// Renders the library of virtual backgrounds. Run `npx tsx dev/drawBackgrounds.ts` after changing a drawing.
import path from 'node:path';
import sharp from 'sharp';
import { BACKGROUND_DRAWINGS } from './backgroundDrawings';
import { MOBILE_DIRECTORY } from './expo';

for (const [name, drawing] of Object.entries(BACKGROUND_DRAWINGS)) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1280" height="1280" viewBox="0 0 1000 1000">${drawing}</svg>`;
  await sharp(Buffer.from(svg))
    .jpeg({ quality: 90 })
    .toFile(path.join(MOBILE_DIRECTORY, 'assets/backgrounds', `${name}.jpg`));
}
