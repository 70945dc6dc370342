import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { pickFiles } from './pickers';
import { clearCache } from './transfers';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({ launchCameraAsync: jest.fn(), launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const renderAsync = jest.fn();

function writeCacheFile(fileName, content = 'original') {
  const file = new File(Paths.cache, fileName);
  file.write(content);
  return file.uri;
}

function readContents(files) {
  return files.map(({ uri }) => new File(uri).textSync());
}

beforeEach(() => {
  const saveAsync = async ({ format }) => ({ uri: writeCacheFile('converted', format) });
  renderAsync.mockResolvedValue({ saveAsync, release: jest.fn() });
  ImageManipulator.manipulate.mockReturnValue({ renderAsync, release: jest.fn() });
});

it('returns a PDF with its Chinese name', async () => {
  const uri = writeCacheFile('copy.pdf');
  getDocumentAsync.mockResolvedValue({ assets: [{ uri, name: '化验单.pdf', mimeType: 'application/pdf' }] });

  expect(await pickFiles('document')).toMatchObject([{ name: '化验单.pdf', sizeBytes: 8 }]);
});

it('leaves no copy of a document once the cache is cleared', async () => {
  const pickerDirectory = new Directory(Paths.cache, 'DocumentPicker');
  pickerDirectory.create({ idempotent: true });
  let pickedUri;
  getDocumentAsync.mockImplementation(async ({ copyToCacheDirectory }) => {
    pickedUri = writeCacheFile(copyToCacheDirectory ? 'DocumentPicker/report.pdf' : 'temporary.pdf');
    return { assets: [{ uri: pickedUri }] };
  });
  const [file] = await pickFiles('document');

  clearCache();

  expect([pickedUri, file.uri].filter((uri) => new File(uri).exists)).toEqual([]);
});

it('returns a photo from the camera without a name', async () => {
  const uri = writeCacheFile('photo.jpg');
  launchCameraAsync.mockResolvedValue({ assets: [{ uri, fileName: 'photo.jpg', mimeType: 'image/jpeg' }] });

  expect(await pickFiles('camera')).toEqual([{ uri, name: null, sizeBytes: 8 }]);
});

it('returns no files when the user cancels', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await pickFiles('library')).toEqual([]);
});

describe('a HEIC photo', () => {
  it.each([
    ['copy.heic', 'image/heic'],
    // Android's picker copies the HEIC bytes to a file with this extension.
    ['copy.jpeg', 'image/heif'],
    ['copy.HEIC', undefined],
  ])('named %s with type %s is converted to JPEG', async (fileName, mimeType) => {
    launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: writeCacheFile(fileName), mimeType }] });

    expect(readContents(await pickFiles('library'))).toEqual(['jpeg']);
  });

  it('has the size of its converted copy', async () => {
    launchImageLibraryAsync.mockResolvedValue({
      assets: [{ uri: writeCacheFile('copy.heic'), fileSize: 8 }],
    });

    expect(await pickFiles('library')).toMatchObject([{ sizeBytes: 4 }]);
  });

  it('that cannot be decoded does not affect the next one', async () => {
    const assets = [{ uri: writeCacheFile('first.heic', 'damaged') }, { uri: writeCacheFile('second.heic') }];
    launchImageLibraryAsync.mockResolvedValue({ assets });
    renderAsync.mockRejectedValueOnce(new Error('The image cannot be decoded'));

    expect(readContents(await pickFiles('library'))).toEqual(['damaged', 'jpeg']);
  });
});
