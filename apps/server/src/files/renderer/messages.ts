import type { FileErrorCode, FileKind, PageVariant, Size } from '@xinglin/protocol';

export interface FileDescription {
  kind: FileKind;
  /** The size of each page's detail image. */
  pageSizes: Size[];
}

export interface TaskInputs {
  /** Judges the file by its content, measures its pages and renders the preview of the first. */
  prepareFile: { sourcePath: string; previewPath: string };
  renderPage: {
    kind: FileKind;
    sourcePath: string;
    pageIndex: number;
    detailSize: Size;
    variant: PageVariant;
    imagePath: string;
  };
}

export interface TaskResults {
  prepareFile: FileDescription;
  renderPage: void;
}

export type TaskName = keyof TaskInputs;

export interface TaskRequest<Name extends TaskName = TaskName> {
  name: Name;
  input: TaskInputs[Name];
}

export type TaskReply<Name extends TaskName = TaskName> =
  { ok: true; result: TaskResults[Name] } | { ok: false; code: FileErrorCode; message: string };

/** `message` is logged, so it must hold nothing from the file. */
export class RenderError extends Error {
  constructor(
    readonly code: FileErrorCode,
    message: string,
  ) {
    super(message);
    this.name = 'RenderError';
  }
}
