import { existsSync } from 'node:fs';
import { MAX_PAGE_COUNT, selectActiveShareItem } from '@xinglin/protocol';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { createPdf } from '../../../../dev/samples/createPdf';
import {
  downloadPage,
  drawQuadrants,
  fetchPage,
  generatePdf,
  generatePhoto,
  readColorGrid,
  shareFiles,
  uploadFile,
} from '../../../../test/support/files';
import { startLiveMeeting } from '../../../../test/support/scenarios';
import { setUpServer } from '../../../../test/support/setUpServer';
import { getFileDirectory, getFileSourcePath } from '../dataPaths';

const server = await setUpServer();
const { dataDirectory } = server.services.config;
const UPRIGHT_QUADRANTS = ['red', 'lime', 'blue', 'yellow'];
const POINTS_PER_MILLIMETER = 72 / 25.4;

async function renderPage(file, pageIndex = 0, variant: 'preview' | 'detail' = 'preview') {
  const { host } = await startLiveMeeting(server);
  return downloadPage(server, host, await shareFiles(server, host, file), pageIndex, variant);
}

function addImagePage(document, dictionary, content) {
  const image = document.ref({ Type: 'XObject', Subtype: 'Image', ColorSpace: 'DeviceGray', ...dictionary });
  image.end(content);
  document.addPage().page.xobjects.Scan = image;
  document.addContent('500 0 0 500 0 0 cm /Scan Do');
}

describe('a PDF', () => {
  it('has an image for each page', async () => {
    const page = await renderPage(await generatePdf({ pageColors: ['red', 'lime', 'blue'] }), 2);

    expect(await readColorGrid(page, 1)).toEqual(['blue']);
  });

  it('opens when it has only an owner password', async () => {
    const page = await renderPage(await generatePdf({ pageColors: ['lime'], ownerPassword: 'secret' }));

    expect(await readColorGrid(page, 1)).toEqual(['lime']);
  });

  it('shows Chinese text whose font is not embedded', async () => {
    const pdf = await createPdf('Contents.pdf', (document) => {
      const font = { Type: 'Font', BaseFont: 'STSong-Light' };
      const descendant = {
        ...font,
        Subtype: 'CIDFontType0',
        CIDSystemInfo: { Registry: new String('Adobe'), Ordering: new String('GB1'), Supplement: 2 },
        FontDescriptor: { Type: 'FontDescriptor', FontName: font.BaseFont, Flags: 6 },
      };
      const reference = document.ref({
        ...font,
        Subtype: 'Type0',
        Encoding: 'UniGB-UCS2-H',
        DescendantFonts: [descendant],
      });
      reference.end(undefined);
      document.addPage({ size: [200, 200] }).page.fonts.Song = reference;
      document.addContent('BT /Song 150 Tf 1 0 0 -1 25 150 Tm <4E00> Tj ET');
    });

    const { info } = await sharp(await renderPage(pdf))
      .trim({ threshold: 100 })
      .toBuffer({ resolveWithObject: true });

    // U+4E00 is one horizontal bar. A blank page is square, and the box of a missing glyph is upright.
    expect(info.width / info.height).toBeGreaterThan(6);
  });

  it('applies the crop box and rotation of a page', async () => {
    const pdf = await createPdf('Cropped.pdf', (document) => {
      document.addPage({ size: [400, 200] });
      Object.assign(document.page.dictionary.data, { CropBox: [0, 0, 200, 200], Rotate: 90 });
      document.rect(0, 0, 100, 200).fill('red').rect(100, 0, 100, 200).fill('blue');
    });

    expect(await readColorGrid(await renderPage(pdf))).toEqual(['red', 'red', 'blue', 'blue']);
  });

  it('keeps every line of a 1 mm grid distinct in the detail image', async () => {
    const pdf = await createPdf('Grid.pdf', (document) => {
      document.addPage({ size: 'A4', layout: 'landscape' }).scale(POINTS_PER_MILLIMETER).lineWidth(0.1);
      for (let x = 21; x <= 270; x += 1) {
        document.moveTo(x, 0).lineTo(x, 210).stroke('#F4A6A6');
      }
    });

    const page = sharp(await renderPage(pdf, 0, 'detail'));
    const row = await page
      .extract({ left: 0, top: 1000, width: 3508, height: 1 })
      .greyscale()
      .raw()
      .toBuffer();

    const lineCount = row.filter((value, x) => value < 235 && row[x - 1] >= 235).length;
    expect(lineCount).toBe(250);
  });

  it('limits a poster-size page to what a phone can decode', async () => {
    const { host } = await startLiveMeeting(server);

    await shareFiles(server, host, await generatePdf({ pageColors: ['red'], size: [5000, 5000] }));

    expect(selectActiveShareItem(host.state).pageSize).toEqual({ width: 3606, height: 3606 });
  });

  it.each([
    ['file_pixel_limit_exceeded', { Width: 11_000, Height: 11_000, BitsPerComponent: 1 }],
    ['file_damaged', { Width: 500, Height: 500, BitsPerComponent: 8, Filter: 'DCTDecode' }],
  ])('answers %s instead of a page that lacks its scan', async (code, dictionary) => {
    const { host } = await startLiveMeeting(server);
    const pdf = await createPdf('Scan.pdf', (document) =>
      addImagePage(document.addPage(), dictionary, 'no image'),
    );

    const response = await fetchPage(server, host, await shareFiles(server, host, pdf), 1);

    expect((await response.json()).error.code).toBe(code);
  });
});

describe('a photo', () => {
  it.each([
    [1, UPRIGHT_QUADRANTS],
    [2, ['lime', 'red', 'yellow', 'blue']],
    [3, ['yellow', 'blue', 'lime', 'red']],
    [5, ['red', 'blue', 'lime', 'yellow']],
    [6, ['blue', 'red', 'yellow', 'lime']],
    [8, ['lime', 'yellow', 'red', 'blue']],
  ])('is turned as EXIF orientation %i says', async (orientation, expected) => {
    const photo = await generatePhoto({ image: drawQuadrants().withMetadata({ orientation }) });

    expect(await readColorGrid(await renderPage(photo))).toEqual(expected);
  });

  it('has the size of its upright form', async () => {
    const photo = await generatePhoto({ image: drawQuadrants().withMetadata({ orientation: 6 }) });

    const metadata = await sharp(await renderPage(photo, 0, 'detail')).metadata();

    expect(metadata).toMatchObject({ width: 600, height: 800 });
  });

  it('keeps its colours when it is in CMYK', async () => {
    const skinTone = sharp({
      create: { width: 64, height: 64, channels: 3, background: 'rgb(200,150,120)' },
    });

    const page = await renderPage(await generatePhoto({ image: skinTone.toColourspace('cmyk') }));

    const [red, green, blue] = await sharp(page).raw().toBuffer();
    expect(Math.hypot(red - 200, green - 150, blue - 120)).toBeLessThan(15);
  });

  it('loses its location data', async () => {
    const image = drawQuadrants().withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '30/1 39/1 0/1' } });

    const page = await renderPage(await generatePhoto({ image }), 0, 'detail');

    expect((await sharp(page).metadata()).exif).toBeUndefined();
  });

  it('has its original deleted once it is rendered', async () => {
    const { host, meeting } = await startLiveMeeting(server);

    await downloadPage(server, host, await shareFiles(server, host, await generatePhoto()), 0, 'detail');

    const sourcePath = getFileSourcePath(dataDirectory, meeting.id, host.state.uploadedFiles[0].id);
    await expect.poll(() => existsSync(sourcePath)).toBe(false);
  });

  it('is recognized by its content, whatever its name', async () => {
    const page = await renderPage(await generatePhoto({ name: 'Report.pdf' }));

    expect(await readColorGrid(page)).toEqual(UPRIGHT_QUADRANTS);
  });
});

describe('a refused file', () => {
  const truncateFile = ({ name, buffer }) => ({ name, buffer: buffer.subarray(0, buffer.length / 2) });

  async function generateOversizedPhoto() {
    const photo = await generatePhoto();
    const frameHeaderOffset = photo.buffer.indexOf(Buffer.from([0xff, 0xc0]));
    photo.buffer.writeUInt16BE(11_000, frameHeaderOffset + 5);
    photo.buffer.writeUInt16BE(11_000, frameHeaderOffset + 7);
    return photo;
  }

  it.each([
    [
      'text named as a PDF',
      'file_type_unsupported',
      () => ({ name: 'Labs.pdf', buffer: Buffer.from('BP 150/95') }),
    ],
    [
      'an SVG',
      'file_type_unsupported',
      () => ({ name: 'Scan.png', buffer: Buffer.from('<svg width="9" height="9"/>') }),
    ],
    ['half a PDF', 'file_damaged', async () => truncateFile(await generatePdf())],
    ['half a photo', 'file_damaged', async () => truncateFile(await generatePhoto())],
    ['a PDF with a user password', 'file_password_protected', () => generatePdf({ userPassword: 'secret' })],
    [
      'a PDF of 501 pages',
      'file_page_limit_exceeded',
      () => generatePdf({ pageColors: Array(MAX_PAGE_COUNT + 1).fill('red') }),
    ],
    ['a photo of 121 megapixels', 'file_pixel_limit_exceeded', generateOversizedPhoto],
  ])('%s gets %s and leaves the running share untouched', async (_description, code, generateFile) => {
    const { host } = await startLiveMeeting(server);
    await host.sendCommand('share.addScreen', {});
    const { share } = host.state;

    await expect(shareFiles(server, host, await generateFile())).rejects.toMatchObject({ code });

    expect(host.state.share).toBe(share);
  });

  it('is deleted from disk', async () => {
    const { host, meeting } = await startLiveMeeting(server);

    await expect(uploadFile(server, host, truncateFile(await generatePdf()))).rejects.toThrow();

    expect(existsSync(getFileDirectory(dataDirectory, meeting.id, host.state.uploadedFiles[0].id))).toBe(
      false,
    );
  });
});
