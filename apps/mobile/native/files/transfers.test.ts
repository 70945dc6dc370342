import { Directory, File, Paths } from 'expo-file-system';
import { clearCache, downloadImage, sendChunk } from './transfers';

const request = {
  url: 'https://meet.example/resource',
  headers: { Authorization: 'Bearer token' },
  signal: new AbortController().signal,
};
const upload = jest.spyOn(File.prototype, 'upload');
const download = jest.spyOn(File, 'downloadFileAsync');

function writeCacheFile(directoryName, content = 'content') {
  new Directory(Paths.cache, directoryName).create({ idempotent: true });
  const file = new File(Paths.cache, directoryName, 'copy');
  file.write(content);
  return file;
}

function sendRange(offset, length, onProgress = jest.fn()) {
  const { uri } = writeCacheFile('DocumentPicker', '0123456789');
  return sendChunk({ ...request, uri, offset, length, onProgress });
}

beforeEach(() => {
  clearCache();
  upload.mockImplementation(async function echoBody(_url, { onProgress }) {
    onProgress({ bytesSent: this.size, totalBytes: this.size });
    return { status: 204, body: this.textSync() };
  });
  download.mockImplementation(async (_url, destination) => {
    destination.write('page');
    return destination;
  });
});

describe('a chunk', () => {
  it('holds only the requested bytes', async () => {
    expect((await sendRange(6, 3)).body).toBe('678');
  });

  it('is sent as a PATCH request that can be aborted', async () => {
    const { url, headers, signal } = request;

    await sendRange(0, 10);

    expect(upload).toHaveBeenLastCalledWith(
      url,
      expect.objectContaining({ httpMethod: 'PATCH', headers, signal }),
    );
  });

  it('reports progress from its own start', async () => {
    const onProgress = jest.fn();

    await sendRange(6, 3, onProgress);

    expect(onProgress).toHaveBeenLastCalledWith(3);
  });

  it('leaves no copy behind when its request fails', async () => {
    upload.mockRejectedValueOnce(new Error('The connection was lost'));

    await expect(sendRange(0, 10)).rejects.toThrow('The connection was lost');

    expect(new Directory(Paths.cache, 'Sharing').list()).toEqual([]);
  });
});

it('downloads a page with the headers of the request', async () => {
  const { url, headers, signal } = request;

  await downloadImage(request);

  expect(download).toHaveBeenLastCalledWith(url, expect.any(File), { headers, signal });
});

describe('clearing the cache', () => {
  it('deletes downloaded pages', async () => {
    const uri = await downloadImage(request);

    clearCache();

    expect(new File(uri).exists).toBe(false);
  });

  it.each(['DocumentPicker', 'ImagePicker', 'ImageManipulator'])(
    'deletes the copies in %s',
    (directoryName) => {
      const file = writeCacheFile(directoryName);

      clearCache();

      expect(file.exists).toBe(false);
    },
  );
});
