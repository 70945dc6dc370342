import { createReadStream } from 'node:fs';
import { rename, rm, writeFile } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import type { FileKind, PageVariant, Size } from '@xinglin/protocol';
import { fileTypeFromBuffer } from 'file-type';
import type { WebpOptions } from 'sharp';
import { getPreviewSize } from './imageSizes';
import {
  RenderError,
  type FileDescription,
  type TaskInputs,
  type TaskName,
  type TaskResults,
} from './messages';
import { drawPdfPage, measurePdfPages } from './pdf';
import { drawPhoto, measurePhoto } from './photo';

const PHOTO_TYPES = ['image/jpeg', 'image/png', 'image/apng', 'image/webp'];
/** PDF readers accept the signature anywhere in this many leading bytes. */
const HEADER_BYTES = 1024;

const ENCODINGS: Record<PageVariant, WebpOptions> = {
  preview: { quality: 40, effort: 4 },
  detail: { quality: 80, effort: 2 },
};

async function detectFileKind(sourcePath: string): Promise<FileKind> {
  const header = await buffer(createReadStream(sourcePath, { end: HEADER_BYTES - 1 }));
  const type = await fileTypeFromBuffer(header).catch(() => undefined);
  if (type && PHOTO_TYPES.includes(type.mime)) {
    return 'image';
  }
  if (type ? type.mime === 'application/pdf' : header.includes('%PDF-')) {
    return 'pdf';
  }
  throw new RenderError('file_type_unsupported', `The content has type ${type?.mime ?? 'unknown'}`);
}

async function writeFileAtomically(filePath: string, content: Buffer): Promise<void> {
  const temporaryPath = `${filePath}.${crypto.randomUUID()}`;
  try {
    await writeFile(temporaryPath, content);
    await rename(temporaryPath, filePath);
  } finally {
    await rm(temporaryPath, { force: true });
  }
}

async function renderPage(input: TaskInputs['renderPage']): Promise<void> {
  const { kind, sourcePath, pageIndex, detailSize, variant, imagePath } = input;
  const size = variant === 'preview' ? getPreviewSize(detailSize) : detailSize;
  const image = kind === 'pdf' ? await drawPdfPage(sourcePath, pageIndex, size) : drawPhoto(sourcePath, size);
  await writeFileAtomically(imagePath, await image.webp(ENCODINGS[variant]).toBuffer());
}

async function prepareFile({ sourcePath, previewPath }: TaskInputs['prepareFile']): Promise<FileDescription> {
  const kind = await detectFileKind(sourcePath);
  const pageSizes: Size[] =
    kind === 'pdf' ? await measurePdfPages(sourcePath) : [await measurePhoto(sourcePath)];
  const [detailSize] = pageSizes;
  if (!detailSize) {
    throw new RenderError('file_damaged', 'The PDF has no pages');
  }
  await renderPage({
    kind,
    sourcePath,
    detailSize,
    pageIndex: 0,
    variant: 'preview',
    imagePath: previewPath,
  });
  return { kind, pageSizes };
}

export const TASKS: { [Name in TaskName]: (input: TaskInputs[Name]) => Promise<TaskResults[Name]> } = {
  prepareFile,
  renderPage,
};
