import { getPageUrlPath } from '@xinglin/protocol';
import sharp from 'sharp';
import { createPdf } from '../../dev/samples/createPdf';
import { NAMED_COLORS } from './colors';

export { shareFiles, uploadFile } from '../../dev/simulation/shareFiles';
export { readColorGrid } from './colors';

/** A PDF with one A4 page of each CSS colour. `options` are PDFKit's. */
export function generatePdf({ name = 'Labs.pdf', pageColors = ['red', 'lime', 'blue'], ...options } = {}) {
  const drawPages = (document) =>
    pageColors.forEach((color) => document.addPage().rect(0, 0, 5000, 5000).fill(color));
  return createPdf(name, drawPages, options);
}

/** An image whose quadrants are red, lime (top right), blue (bottom left) and yellow. */
export function drawQuadrants({ width = 800, height = 600 } = {}) {
  const { red, lime, blue, yellow } = NAMED_COLORS;
  return sharp(Buffer.from([red, lime, blue, yellow].flat()), {
    raw: { width: 2, height: 2, channels: 3 },
  }).resize(width, height, { kernel: 'nearest', fit: 'fill' });
}

/** A JPEG of a sharp image, by default that of `drawQuadrants`. */
export async function generatePhoto({ name = 'Scan.jpg', image = drawQuadrants() } = {}) {
  return { name, mimeType: 'image/jpeg', buffer: await image.jpeg({ quality: 90 }).toBuffer() };
}

export function fetchPage(server, viewer, itemId, pageIndex = 0, variant: 'preview' | 'detail' = 'preview') {
  return fetch(server.url + getPageUrlPath(itemId, pageIndex, variant), {
    headers: { authorization: `Bearer ${viewer.grant.participantToken}` },
  });
}

export async function downloadPage(...parameters: Parameters<typeof fetchPage>) {
  const response = await fetchPage(...parameters);
  if (!response.ok) {
    throw new Error(`The page request failed: ${await response.text()}`);
  }
  return Buffer.from(await response.arrayBuffer());
}
