import * as Linking from 'expo-linking';
import * as SecureStore from 'expo-secure-store';
import { Share } from 'react-native';
import type { Adapters } from '@/lib/adapters';
import { nativeFileAdapters } from './files/nativeFileAdapters';
import { nativeMediaAdapters } from './media/nativeMediaAdapters';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { nativeRecordingAdapters } from './recordings/nativeRecordingAdapters';

// Readable during a call on a locked phone, and left out of backups.
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

function readServerUrl(): string {
  const serverUrl: unknown = process.env.EXPO_PUBLIC_API_URL;
  if (typeof serverUrl !== 'string' || !/^https?:\/\//.test(serverUrl)) {
    throw new Error(
      "EXPO_PUBLIC_API_URL must be the server's address, such as https://meet.hospital.example",
    );
  }
  return serverUrl.replace(/\/+$/, '');
}

export const nativeAdapters: Adapters = {
  serverUrl: readServerUrl(),
  secureStorage: {
    getItem: (key) => SecureStore.getItemAsync(key, KEYCHAIN_OPTIONS),
    setItem: (key, value) => SecureStore.setItemAsync(key, value, KEYCHAIN_OPTIONS),
    deleteItem: (key) => SecureStore.deleteItemAsync(key, KEYCHAIN_OPTIONS),
  },
  openSystemSettings: Linking.openSettings,
  async shareText(message) {
    await Share.share({ message });
  },
  DateTimePicker: NativeDateTimePicker,
  files: nativeFileAdapters,
  recordings: nativeRecordingAdapters,
  media: nativeMediaAdapters,
};
