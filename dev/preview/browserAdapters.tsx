import { setStringAsync } from 'expo-clipboard';
import moment from 'moment';
import type { ReactElement } from 'react';
import type { Adapters, DateTimePickerProps } from '@/lib/adapters';
import { language, t } from '@/lib/i18n';
import { colors, radii, spacing } from '@/lib/theme';
import { showToast } from '@/lib/toasts';
import { browserFileAdapters } from './files/browserFileAdapters';
import { browserMediaAdapters } from './media/browserMediaAdapters';
import { browserRecordingAdapters } from './recordings/browserRecordingAdapters';
import { previewSettings } from './settings';

const TEXT = {
  en: {
    copied: 'Copied. On a phone, the share sheet opens.',
    permissions: 'Allow the camera and microphone in the browser’s site settings.',
  },
  zh: {
    copied: '已复制。在手机上将打开系统分享面板。',
    permissions: '请在浏览器的网站设置中允许摄像头和麦克风。',
  },
}[language];

function BrowserDateTimePicker({ value, onChange }: DateTimePickerProps): ReactElement {
  return (
    <input
      type="datetime-local"
      aria-label={t('join.startTime')}
      defaultValue={moment(value).format(moment.HTML5_FMT.DATETIME_LOCAL)}
      max="2199-12-31T23:59"
      onChange={({ target }) => target.value && onChange(new Date(target.value))}
      style={{
        padding: spacing.card,
        border: 0,
        borderRadius: radii.input,
        fontSize: 16,
        background: colors.tint,
      }}
    />
  );
}

export const browserAdapters: Adapters = {
  serverUrl: previewSettings.serverUrl,
  secureStorage: {
    getItem: async (key) => localStorage.getItem(`secure:${key}`),
    setItem: async (key, value) => localStorage.setItem(`secure:${key}`, value),
    deleteItem: async (key) => localStorage.removeItem(`secure:${key}`),
  },
  openSystemSettings: async () => showToast(TEXT.permissions),
  async shareText(text) {
    await setStringAsync(text);
    showToast(TEXT.copied);
  },
  DateTimePicker: BrowserDateTimePicker,
  files: browserFileAdapters,
  recordings: browserRecordingAdapters,
  media: browserMediaAdapters,
};
