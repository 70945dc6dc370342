import { selectNextUpload } from './uploadProgress';

function buildUpload(id, fileSizes) {
  return { id, status: 'queued', fileIndex: 0, files: fileSizes.map((sizeBytes) => ({ sizeBytes })) };
}

it.each([
  [299, 'report'],
  [301, 'photos'],
])('with a report of %i bytes behind photos of 300, selects the %s', (reportBytes, expectedId) => {
  const uploads = [buildUpload('photos', [300, 300, 300]), buildUpload('report', [reportBytes])];

  expect(selectNextUpload(uploads).id).toBe(expectedId);
});
