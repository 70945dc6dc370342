import { RenderError } from './messages';

/**
 * pdf.js leaves out an image that is too large or damaged, and reports it only through `console.warn`.
 * A page that lacks its scan must not pass for complete, so this turns those warnings into errors.
 */
export async function rejectOmittedImages(renderPage: () => Promise<void>): Promise<void> {
  const warnings: string[] = [];
  // eslint-disable-next-line no-console -- The renderer process runs one task at a time and has no output.
  console.warn = (warning: unknown) => warnings.push(String(warning));
  await renderPage();
  if (warnings.some((warning) => warning.includes('Image exceeded maximum allowed size'))) {
    throw new RenderError('file_pixel_limit_exceeded', 'An image on the page exceeds the pixel limit');
  }
  if (warnings.some((warning) => warning.includes('Unable to decode image'))) {
    throw new RenderError('file_damaged', 'An image on the page cannot be decoded');
  }
}
