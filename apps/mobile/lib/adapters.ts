import type { ComponentType } from 'react';
import type { FileAdapters } from './files/adapters';
import type { MediaAdapters } from './media/adapters';
import type { RecordingAdapters } from './recordings/adapters';

export interface SecureStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  deleteItem: (key: string) => Promise<void>;
}

export interface DateTimePickerProps {
  value: Date;
  onChange: (value: Date) => void;
  onClose: () => void;
}

/** Everything that runs only on a phone. An entry point passes these to `App`. */
export interface Adapters {
  serverUrl: string;
  secureStorage: SecureStorage;
  openSystemSettings: () => Promise<void>;
  /** Opens the system share sheet. */
  shareText: (text: string) => Promise<void>;
  /** Mounted while the user is choosing. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
  files: FileAdapters;
  recordings: RecordingAdapters;
  media: MediaAdapters;
}
