import type { FileAdapters } from '@/lib/files/adapters';

export function createTestFileAdapters(): FileAdapters {
  return {};
}
