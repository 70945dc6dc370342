import { View } from 'react-native';
import type { FileAdapters } from '@/lib/files/adapters';

export function createTestFileAdapters(): FileAdapters {
  return {
    pickFiles: jest.fn(async () => [{ uri: 'file:///cache/labs.pdf', name: 'Labs.pdf', sizeBytes: 1000 }]),
    sendChunk: jest.fn(async () => ({ status: 204, body: '' })),
    downloadImage: jest.fn(async ({ url }) => `file:///cache${new URL(url).pathname}`),
    clearCache: jest.fn(),
    HtmlView: ({ label }) => <View testID="html-view" aria-label={label} />,
  };
}
