import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { pressButton, setUpApp } from '../../../../test/app/setUpApp';

const mockResize = jest.fn();
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: () => ({
      resize: mockResize,
      renderAsync: async () => ({
        saveAsync: async () => ({ uri: 'file:///cache/small.jpg' }),
        release() {},
      }),
      release() {},
    }),
  },
}));

const app = setUpApp();

async function openSettings() {
  await app.launch();
  await pressButton('Settings');
}

async function chooseBackground(name) {
  fireEvent.press(await screen.findByRole('radio', { name }));
}

function findSelectedBackground(name) {
  return screen.findByRole('radio', { name, checked: true });
}

async function addPhoto(fields = {}) {
  launchImageLibraryAsync.mockResolvedValue({
    assets: [{ uri: 'file:///photo.heic', width: 4000, height: 3000, fileSize: 52_428_800, ...fields }],
  });
  fireEvent.press(await screen.findByRole('button', { name: 'Add image', disabled: false }));
}

it('keeps an added image as the default after a restart', async () => {
  await openSettings();
  await addPhoto();
  await findSelectedBackground('My image 1');

  await app.restart();
  await pressButton('Settings');

  expect(await findSelectedBackground('My image 1')).toBeOnTheScreen();
});

it('shrinks a photo to the camera’s size', async () => {
  await openSettings();

  await addPhoto({ width: 3000, height: 4000 });

  await waitFor(() => expect(mockResize).toHaveBeenLastCalledWith({ width: 1280 }));
});

it('refuses a photo over 50 MB', async () => {
  await openSettings();

  await addPhoto({ fileSize: 52_428_801 });

  expect(await screen.findByText('Choose an image of up to 50 MB.')).toBeOnTheScreen();
});

it('refuses a thirteenth image', async () => {
  await openSettings();
  for (let count = 1; count <= 12; count += 1) {
    await addPhoto();
    await screen.findByLabelText(`My image ${count}`);
  }

  await addPhoto();

  expect(await screen.findByText('You can keep up to 12 images. Remove one first.')).toBeOnTheScreen();
});

it('deletes a removed image and blurs the room in its place', async () => {
  await openSettings();
  await addPhoto();
  await pressButton('Remove image');

  await pressButton('Remove');

  expect(await findSelectedBackground('Blur')).toBeOnTheScreen();
  const { saveImage, deleteImage } = app.adapters.media.backgroundStorage;
  expect(deleteImage).toHaveBeenCalledWith(saveImage.mock.lastCall[0]);
});

it('replaces the plain preview with the processed camera on Pre-join', async () => {
  await app.openPrejoin();
  await screen.findByTestId('camera-preview');

  await chooseBackground('Blur');

  expect(await screen.findByTestId('mirrored-video')).toBeOnTheScreen();
  expect(screen.queryByTestId('camera-preview')).toBeNull();
});

describe('a background that fails', () => {
  beforeEach(async () => {
    app.adapters.media.capture.background.setImage.mockRejectedValueOnce(new Error('No segmenter'));
    await app.openPrejoin();
    await chooseBackground('Blur');
    await screen.findByText('The virtual background is not working, so it has been turned off.');
  });

  it('falls back to none', async () => {
    expect(await findSelectedBackground('None')).toBeOnTheScreen();
  });

  it('can be chosen again', async () => {
    await chooseBackground('Blur');

    expect(await findSelectedBackground('Blur')).toBeOnTheScreen();
  });

  it('stays the default for the next meeting', async () => {
    app.server.replayEvent('connection.close', { reason: 'ended' });

    await pressButton('Settings');

    expect(await findSelectedBackground('Blur')).toBeOnTheScreen();
  });
});
