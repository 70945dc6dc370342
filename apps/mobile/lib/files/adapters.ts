export type FileAdapters = object;
