import type { ComponentType } from 'react';

export type FileSource = 'document' | 'library' | 'camera';

export interface PickedFile {
  uri: string;
  name: string | null;
  sizeBytes: number;
}

export interface TransferRequest {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
}

export interface ChunkRequest extends TransferRequest {
  uri: string;
  offset: number;
  length: number;
  /** `sentBytes` counts from the start of the chunk. */
  onProgress: (sentBytes: number) => void;
}

export interface HtmlViewProps {
  html: string;
  /** The origin that the document's requests come from. */
  baseUrl: string;
  label: string;
}

export interface FileAdapters {
  /** Resolves to no files if the user cancels. A photo in a format that the server refuses is converted. */
  pickFiles: (source: FileSource) => Promise<PickedFile[]>;
  /** Sends part of a file as the body of a PATCH request. Rejects only if no response arrives. */
  sendChunk: (request: ChunkRequest) => Promise<{ status: number; body: string }>;
  /** Resolves to a local URI. Rejects unless the response is a success. */
  downloadImage: (request: TransferRequest) => Promise<string>;
  /** Deletes the downloaded images and the app's copies of picked files. */
  clearCache: () => void;
  HtmlView: ComponentType<HtmlViewProps>;
}
