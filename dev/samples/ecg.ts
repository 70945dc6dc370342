import sharp from 'sharp';
import type { SampleFile } from '../simulation/shareFiles';

// The drawing's unit is the millimetre, at the standard 25 mm/s and 10 mm/mV.
const WIDTH = 270;
const HEIGHT = 200;
const PIXELS_PER_MILLIMETER = 14;
const BEAT_LENGTH = 19;
const LEAD_LENGTH = 62.5;

/** Each lead's name, and the heights of its R wave, S wave and ST segment. */
type Lead = [name: string, r: number, s: number, st: number];

// prettier-ignore
const LEAD_ROWS: Lead[][] = [
  [['I', 7, -1, 0], ['aVR', -8, 1, 0], ['V1', 2, -10, 1], ['V4', 13, -5, 2]],
  [['II', 11, -2, 0], ['aVL', 3, -2, 0], ['V2', 4, -13, 3], ['V5', 14, -3, 1]],
  [['III', 5, -2, -1], ['aVF', 8, -2, -1], ['V3', 8, -9, 3], ['V6', 11, -1, 0]],
  [['II', 11, -2, 0]],
];

function drawLead([name, r, s, st]: Lead, left: number, baseline: number, length: number): string {
  const points = Array.from({ length: length * 10 - 10 }, (_, step) => {
    const x = left + step / 10;
    const getWave = (center: number, width: number): number =>
      Math.exp(-((((x % BEAT_LENGTH) - center) / width) ** 2));
    const waves = Math.sign(r) * (1.2 * getWave(3, 0.9) - getWave(6.2, 0.2) + 3 * getWave(13, 1.5));
    const height = waves + r * getWave(6.9, 0.3) + s * getWave(7.6, 0.3) + st * getWave(10.5, 2);
    return `${x.toFixed(1)},${(baseline - height).toFixed(2)}`;
  });
  return `<text x="${left + 1}" y="${baseline - 14}">${name}</text>
    <polyline points="${points.join(' ')}" fill="none" stroke="#111827" stroke-width="0.32"/>`;
}

function drawGrid(spacing: number, lineWidth: number): string {
  const listPositions = (length: number): number[] =>
    Array.from({ length: length / spacing }, (_, index) => index * spacing);
  const lines = [
    ...listPositions(WIDTH).map((x) => `M${x} 0V${HEIGHT}`),
    ...listPositions(HEIGHT).map((y) => `M0 ${y}H${WIDTH}`),
  ];
  return `<path d="${lines.join('')}" stroke="#F19C9C" stroke-width="${lineWidth}"/>`;
}

/** A drawn 12-lead ECG on a 1 mm grid, at the resolution of a phone's photo. */
export async function drawEcg(name = 'ECG.jpg'): Promise<SampleFile> {
  const leads = LEAD_ROWS.flatMap((row, rowIndex) =>
    row.map((lead, columnIndex) =>
      drawLead(lead, 10 + columnIndex * LEAD_LENGTH, 45 + rowIndex * 42, (4 * LEAD_LENGTH) / row.length),
    ),
  );
  const drawing = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${WIDTH} ${HEIGHT}" font-family="sans-serif"
      width="${WIDTH * PIXELS_PER_MILLIMETER}" height="${HEIGHT * PIXELS_PER_MILLIMETER}" font-size="4">
    <rect width="100%" height="100%" fill="#FFF8F7"/>${drawGrid(1, 0.08)}${drawGrid(5, 0.2)}
    <text x="10" y="14">HR 79 · 25 mm/s · 10 mm/mV · Sample, not a patient</text>${leads.join('')}</svg>`;
  return { name, mimeType: 'image/jpeg', buffer: await sharp(Buffer.from(drawing)).jpeg().toBuffer() };
}
