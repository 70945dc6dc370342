import { File } from 'expo-file-system';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { shareAsync } from 'expo-sharing';
import { shareVideo } from './shareVideo';

const mockDirectory = { uri: 'file:///cache/1/', exists: true, create: jest.fn(), delete: jest.fn() };

jest.mock('expo-keep-awake');
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: {},
  Directory: function Directory() {
    return mockDirectory;
  },
  File: Object.assign(class {}, { downloadFileAsync: jest.fn() }),
}));

const REQUEST = { url: 'https://hospital.test/video.mp4', fileName: 'video.mp4' };

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  File.downloadFileAsync.mockResolvedValue({ uri: 'file:///cache/1/video.mp4' });
});

it('opens the share sheet with the downloaded file', async () => {
  await shareVideo(REQUEST);

  expect(shareAsync).toHaveBeenCalledWith('file:///cache/1/video.mp4', {
    mimeType: 'video/mp4',
    UTI: 'public.mpeg-4',
  });
});

it('keeps the screen awake until the download ends', async () => {
  await shareVideo(REQUEST);

  expect(activateKeepAwakeAsync).toHaveBeenCalledWith('file:///cache/1/');
  expect(deactivateKeepAwake).toHaveBeenCalledWith('file:///cache/1/');
});

it('deletes the download within 2 minutes of sharing it', async () => {
  await shareVideo(REQUEST);

  jest.advanceTimersByTime(120_000);

  expect(mockDirectory.delete).toHaveBeenCalled();
});

it('deletes a download that failed', async () => {
  File.downloadFileAsync.mockRejectedValue(new Error('Connection reset'));

  await expect(shareVideo(REQUEST)).rejects.toThrow('Connection reset');

  expect(mockDirectory.delete).toHaveBeenCalled();
});
