export type FileErrorCode = never;
