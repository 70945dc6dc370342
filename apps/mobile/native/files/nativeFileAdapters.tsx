import type { FileAdapters } from '@/lib/files/adapters';

export const nativeFileAdapters: FileAdapters = {};
