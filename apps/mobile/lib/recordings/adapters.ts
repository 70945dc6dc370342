export type RecordingAdapters = object;
