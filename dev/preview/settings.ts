interface PreviewSettings {
  serverUrl: string;
  usesFakeMedia: boolean;
  showsFakeMediaNotice: boolean;
}

declare global {
  interface Window {
    /** Browser tests set this, so that one build serves every test server. */
    previewSettings?: PreviewSettings;
  }
}

const usesFakeMedia = process.env.EXPO_PUBLIC_FAKE_MEDIA === 'true';

export const previewSettings: PreviewSettings = window.previewSettings ?? {
  serverUrl: String(process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:4000'),
  usesFakeMedia,
  showsFakeMediaNotice: usesFakeMedia,
};
