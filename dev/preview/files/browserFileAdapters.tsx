import axios from 'axios';
import type { FileAdapters, FileSource, PickedFile } from '@/lib/files/adapters';

const blobsByUri = new Map<string, Blob>();

function storeBlob(blob: Blob): string {
  const uri = URL.createObjectURL(blob);
  blobsByUri.set(uri, blob);
  return uri;
}

function pickFiles(source: FileSource): Promise<PickedFile[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: source === 'document' ? 'application/pdf,image/*' : 'image/*',
    multiple: source === 'library',
  });
  const toPickedFile = (file: File): PickedFile => ({
    uri: storeBlob(file),
    name: source === 'camera' ? null : file.name,
    sizeBytes: file.size,
  });
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => resolve(Array.from(input.files ?? [], toPickedFile));
    input.click();
  });
}

export const browserFileAdapters: FileAdapters = {
  pickFiles,
  async sendChunk({ url, headers, signal, uri, offset, length, onProgress }) {
    const { status, data } = await axios.patch<string>(
      url,
      blobsByUri.get(uri)?.slice(offset, offset + length),
      {
        headers,
        signal,
        responseType: 'text',
        validateStatus: null,
        onUploadProgress: ({ loaded }) => onProgress(loaded),
      },
    );
    return { status, body: data };
  },
  async downloadImage({ url, headers, signal }) {
    return storeBlob((await axios.get<Blob>(url, { headers, signal, responseType: 'blob' })).data);
  },
  clearCache() {
    blobsByUri.forEach((_blob, uri) => URL.revokeObjectURL(uri));
    blobsByUri.clear();
  },
  HtmlView: ({ html, label }) => <iframe srcDoc={html} title={label} style={{ flex: 1, border: 0 }} />,
};
