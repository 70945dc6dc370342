import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { createCanvas, GlobalFonts } from '@napi-rs/canvas';
import { MAX_IMAGE_MEGAPIXELS, MAX_PAGE_COUNT, type Size } from '@xinglin/protocol';
import { getDocument, type PDFDocumentProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import sharp, { type Sharp } from 'sharp';
import { FONT_FAMILY, registerFonts } from '../../fonts';
import { getDetailSize, scaleSize } from './imageSizes';
import { RenderError } from './messages';
import { rejectOmittedImages } from './omittedImages';

/** 300 dpi, at which a 1 mm ECG square is 12 pixels wide. */
const PIXELS_PER_POINT = 300 / 72;
/** Some scanners declare a page far smaller than the paper was. */
const MIN_LONG_SIDE = 3000;

const PDFJS_DIRECTORY = path.dirname(createRequire(import.meta.url).resolve('pdfjs-dist/package.json'));

// Without these aliases, Chinese text whose font is not embedded renders blank, with no error.
registerFonts();
for (const alias of ['serif', 'sans-serif', 'monospace']) {
  GlobalFonts.setAlias(FONT_FAMILY, alias);
}

let openPdf: { sourcePath: string; document: PDFDocumentProxy } | undefined;

async function closeDocument(): Promise<void> {
  await openPdf?.document.destroy();
  openPdf = undefined;
}

/** Keeps the last document open, since consecutive tasks mostly concern the same one. */
async function openDocument(sourcePath: string): Promise<PDFDocumentProxy> {
  if (openPdf?.sourcePath !== sourcePath) {
    await closeDocument();
    const document = await getDocument({
      data: new Uint8Array(await readFile(sourcePath)),
      cMapUrl: `${PDFJS_DIRECTORY}/cmaps/`,
      standardFontDataUrl: `${PDFJS_DIRECTORY}/standard_fonts/`,
      wasmUrl: `${PDFJS_DIRECTORY}/wasm/`,
      iccUrl: `${PDFJS_DIRECTORY}/iccs/`,
      isEvalSupported: false,
      maxImageSize: MAX_IMAGE_MEGAPIXELS * 1e6,
    }).promise.catch((error: Error) => {
      throw error.name === 'PasswordException'
        ? new RenderError('file_password_protected', 'The PDF needs a user password')
        : error;
    });
    openPdf = { sourcePath, document };
  }
  return openPdf.document;
}

export async function measurePdfPages(sourcePath: string): Promise<Size[]> {
  const document = await openDocument(sourcePath);
  if (document.numPages > MAX_PAGE_COUNT) {
    throw new RenderError('file_page_limit_exceeded', `The PDF has ${document.numPages} pages`);
  }
  const pages = await Promise.all(
    Array.from({ length: document.numPages }, (_, pageIndex) => document.getPage(pageIndex + 1)),
  );
  return pages.map((page) => {
    const points = page.getViewport({ scale: 1 });
    const scale = Math.max(PIXELS_PER_POINT, MIN_LONG_SIDE / Math.max(points.width, points.height));
    return getDetailSize(scaleSize(points, scale));
  });
}

export async function drawPdfPage(sourcePath: string, pageIndex: number, size: Size): Promise<Sharp> {
  const page = await (await openDocument(sourcePath)).getPage(pageIndex + 1);
  const viewport = page.getViewport({ scale: size.width / page.getViewport({ scale: 1 }).width });
  const canvas = createCanvas(size.width, size.height);
  try {
    // pdf.js supports this canvas, but declares only the browser's.
    await rejectOmittedImages(
      () => page.render({ canvas: canvas as typeof canvas & HTMLCanvasElement, viewport }).promise,
    );
  } catch (error) {
    // pdf.js caches a failed image, and would leave it out without a warning the next time.
    await closeDocument();
    throw error;
  }
  page.cleanup();
  // `canvas.data()` would return memory that is freed with the canvas, possibly while sharp is reading it.
  const { data: pixels } = canvas.getContext('2d').getImageData(0, 0, size.width, size.height);
  return sharp(pixels, { raw: { ...size, channels: 4 } }).removeAlpha();
}
