import type { FileAdapters } from '@/lib/files/adapters';

export const browserFileAdapters: FileAdapters = {};
