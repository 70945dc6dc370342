// Renders the app's icons and Home's illustration. Run `npx tsx dev/drawIcons.ts` after changing an SVG.
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { STATIC_DIRECTORY } from '../apps/server/src/pages/renderPage';
import { MOBILE_DIRECTORY } from './expo';

const mark = await readFile(path.join(STATIC_DIRECTORY, 'mark.svg'), 'utf8');
const illustration = await readFile(new URL('consultation.svg', import.meta.url), 'utf8');

const IMAGES = [
  { name: 'consultation.png', size: 1440, svg: illustration, hasAlpha: true },
  { name: 'mark.png', size: 512, svg: mark, hasAlpha: true },
  // iOS rounds the corners itself and refuses an alpha channel.
  { name: 'icon.png', size: 1024, svg: mark.replace('rx="30"', ''), hasAlpha: false },
  // Android shows only the middle two thirds, over a background of its own.
  {
    name: 'adaptive-icon.png',
    size: 1024,
    svg: mark.replace(/<rect[^>]*>/, '').replace('0 0 100 100', '-30 -30 160 160'),
    hasAlpha: true,
  },
];

for (const { name, size, svg, hasAlpha } of IMAGES) {
  const image = sharp(Buffer.from(svg), { density: 800 }).resize(size);
  await (hasAlpha ? image : image.removeAlpha()).toFile(path.join(MOBILE_DIRECTORY, 'assets', name));
}
