import type { ReactElement, ReactNode } from 'react';
import { AppText, Column, IconButton, ProgressBar, Row } from '@/components/ui';
import type { RecordingShare } from '@/hooks/useRecordingShare';
import { t } from '@/lib/i18n';

interface ProgressRowProps {
  fraction: number;
  label: string;
  children?: ReactNode;
}

export function ProgressRow({ fraction, label, children }: ProgressRowProps): ReactElement {
  return (
    <Row gap="medium">
      <Column isFlexible gap="tiny">
        <Row gap="small" justify="space-between">
          <AppText variant="caption">{label}</AppText>
          <AppText variant="captionStrong" isTabular>
            {Math.round(fraction * 100)}%
          </AppText>
        </Row>
        <ProgressBar fraction={fraction} label={label} />
      </Column>
      {children}
    </Row>
  );
}

export function DownloadProgress({ share }: { share: RecordingShare }): ReactElement | null {
  if (share.progress === null) {
    return null;
  }
  return (
    <ProgressRow fraction={share.progress} label={t('recordings.downloading')}>
      <IconButton icon="x" label={t('recordings.cancelDownload')} onPress={share.cancelShare} />
    </ProgressRow>
  );
}
