import type { FileAdapters } from '@/lib/files/adapters';
import { HtmlView } from './HtmlView';
import { pickFiles } from './pickers';
import { clearCache, downloadImage, sendChunk } from './transfers';

export const nativeFileAdapters: FileAdapters = { pickFiles, sendChunk, downloadImage, clearCache, HtmlView };
