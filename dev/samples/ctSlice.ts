import sharp from 'sharp';
import type { SampleFile } from '../simulation/shareFiles';

/** A drawn axial head CT with sensor noise, so that it compresses like a photo. `side` is in pixels. */
export async function drawCtSlice(sliceIndex: number, side = 1600): Promise<SampleFile> {
  const sulci = Array.from(
    { length: 26 },
    (_, index) =>
      `<path d="M0 -158q${index % 2 ? 9 : -9} 12 0 22t3 ${8 + ((index * 7 + sliceIndex * 5) % 16)}"
        transform="scale(1 1.2) rotate(${index * 13.85 + sliceIndex * 4})"/>`,
  );
  const ventricle = `<path d="M7 -58q22 -22 27 -6q-16 42 -8 74q20 44 8 56q-26 -30 -27 -66z" fill="#1C1C1C"/>`;
  const drawing = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-256 -256 512 512" width="800" height="800">
    <rect x="-256" y="-256" width="512" height="512"/>
    <ellipse rx="184" ry="218" fill="#4A4A4A"/>
    <ellipse rx="168" ry="200" fill="#7C7C7C" stroke="#F4F4F4" stroke-width="16"/>
    <filter id="blur"><feGaussianBlur stdDeviation="5"/></filter>
    <ellipse rx="120" ry="150" fill="#6C6C6C" filter="url(#blur)"/>
    <ellipse cx="92" cy="-14" rx="${34 + (sliceIndex % 5) * 4}" ry="58" fill="#474747" filter="url(#blur)"/>
    <g fill="none" stroke="#444" stroke-width="2.5">${sulci.join('')}<path d="M0 -192V192"/></g>
    ${ventricle}<g transform="scale(-1 1)">${ventricle}</g>
    <g fill="#E5E5E5" font-family="sans-serif" font-size="13">
      <text x="-244" y="-234">CT HEAD</text><text x="-244" y="-216">Im ${sliceIndex + 14}</text>
      <text x="-244" y="4">R</text><text x="234" y="4">L</text><text x="-244" y="242">W 80 L 40 · Sample</text>
    </g></svg>`;
  const noise = { type: 'gaussian', mean: 128, sigma: 10 } as const;
  const create = { width: side, height: side, channels: 3, background: 'gray', noise } as const;
  const buffer = await sharp(Buffer.from(drawing))
    .resize(side)
    .composite([{ input: { create }, blend: 'overlay' }])
    .jpeg({ quality: 90 })
    .toBuffer();
  return { name: `IMG_${4100 + sliceIndex}.jpg`, mimeType: 'image/jpeg', buffer };
}
