import { File, Paths } from 'expo-file-system';
import '../../../../test/app/nativeModuleMocks';
import { nativeBackgroundStorage } from './nativeBackground';

async function savePhoto(fileName) {
  const temporaryFile = new File(Paths.cache, 'converted.jpg');
  temporaryFile.write('photo');
  await nativeBackgroundStorage.saveImage(fileName, temporaryFile.uri);
}

it('keeps an image in the document directory, which the system does not purge', async () => {
  await savePhoto('first.jpg');

  expect(new File(Paths.document, 'backgrounds', 'first.jpg').textSync()).toBe('photo');
});

it('deletes an image’s file', async () => {
  await savePhoto('second.jpg');

  nativeBackgroundStorage.deleteImage('second.jpg');

  expect(new File(nativeBackgroundStorage.getImageUri('second.jpg')).exists).toBe(false);
});

it('accepts the removal of an image whose file is gone', () => {
  expect(() => nativeBackgroundStorage.deleteImage('missing.jpg')).not.toThrow();
});
