import type { ReactElement } from 'react';
import { Banner } from '@/components/ui';
import { useMeetingState } from '@/hooks/useMeetingState';
import { t } from '@/lib/i18n';

export function RecordingNotice(): ReactElement | null {
  const isRecording = useMeetingState(({ recording }) => recording !== null);
  const autoRecord = useMeetingState(({ meeting }) => meeting.autoRecord);
  if (!isRecording && !autoRecord) {
    return null;
  }
  return (
    <Banner
      tone="notice"
      icon="disc"
      message={t(isRecording ? 'recordings.notice' : 'recordings.autoNotice')}
    />
  );
}
