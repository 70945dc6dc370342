import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { AppText, Button, Column, Icon, IconButton, ProgressBar, Row } from '@/components/ui';
import { useActiveMeeting } from '@/context/ActiveMeetingContext';
import { useServices } from '@/context/ServicesContext';
import { describeUpload, getRecovery, getUploadFraction, getUploadTitle } from '@/lib/files/uploadProgress';
import { t } from '@/lib/i18n';
import { omitCurrentFile, requeueUpload } from '@/lib/share/shareActions';
import { getToneStyle, radii, spacing, tones } from '@/lib/theme';
import { isUploadPending, uploadRemoved, type Upload } from '@/store/shareSlice';

export function UploadBanner({ upload }: { upload: Upload }): ReactElement {
  const meeting = useActiveMeeting();
  const services = useServices();
  const dispatch = useDispatch();
  const title = getUploadTitle(upload);
  const isPending = isUploadPending(upload);
  const recovery = getRecovery(upload);
  const stoppedTone = upload.status === 'failed' ? 'error' : 'warning';
  const tone = isPending ? 'success' : stoppedTone;
  const color = tones[tone].text;
  const variant = tone === 'error' ? 'dangerText' : 'text';

  return (
    <Row style={[styles.banner, getToneStyle(tone)]}>
      <Icon name={isPending ? 'upload-cloud' : 'alert-circle'} size={18} color={color} />
      <Column isFlexible style={styles.text}>
        <AppText variant="captionStrong" color={color} numberOfLines={1} ellipsizeMode="middle">
          {title}
        </AppText>
        <AppText variant="caption" color={color} isTabular aria-live={isPending ? 'off' : 'polite'}>
          {describeUpload(upload)}
        </AppText>
        {isPending && <ProgressBar fraction={getUploadFraction(upload)} label={title} />}
      </Column>
      {recovery && (
        <Button
          size="small"
          variant={variant}
          label={t(`files.${recovery}`)}
          style={styles.action}
          onPress={() =>
            requeueUpload(meeting, services, recovery === 'skip' ? omitCurrentFile(upload) : upload)
          }
        />
      )}
      <IconButton
        icon="x"
        variant={variant}
        label={t(isPending ? 'files.cancelUpload' : 'files.dismissUpload', { title })}
        onPress={() => dispatch(uploadRemoved(upload.id))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingLeft: spacing.medium, paddingRight: spacing.tiny, borderRadius: radii.input },
  text: { gap: 2, padding: spacing.small },
  action: { paddingHorizontal: spacing.small },
});
