import type { Adapters } from '@/lib/adapters';
import { createTestFileAdapters } from './createTestFileAdapters';
import { createTestMediaAdapters } from './createTestMediaAdapters';
import { createTestRecordingAdapters } from './createTestRecordingAdapters';

export function createTestAdapters(serverUrl): Adapters {
  const secrets = new Map();
  return {
    serverUrl,
    secureStorage: {
      getItem: async (key) => secrets.get(key) ?? null,
      setItem: async (key, value) => void secrets.set(key, value),
      deleteItem: async (key) => void secrets.delete(key),
    },
    openSystemSettings: jest.fn(async () => undefined),
    shareText: jest.fn(async () => undefined),
    DateTimePicker: () => null,
    files: createTestFileAdapters(),
    recordings: createTestRecordingAdapters(),
    media: createTestMediaAdapters(),
  };
}
