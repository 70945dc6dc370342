import { useMutation } from '@tanstack/react-query';
import { MAX_FILE_MEGABYTES } from '@xinglin/protocol';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { ActionCard, ActionRow, AppText, Card, Row, type IconName } from '@/components/ui';
import { useActiveMeeting } from '@/context/ActiveMeetingContext';
import { useServices } from '@/context/ServicesContext';
import { useMeetingState } from '@/hooks/useMeetingState';
import type { FileSource } from '@/lib/files/adapters';
import { t } from '@/lib/i18n';
import { pickAndShareFiles, shareScreen } from '@/lib/share/shareActions';
import { selectOwnItems } from '@/lib/share/shareSelectors';
import { showErrorToast } from '@/lib/toasts';
import { panelClosed } from '@/store/callSlice';

const FILE_SOURCES: { source: FileSource; icon: IconName }[] = [
  { source: 'document', icon: 'file-text' },
  { source: 'library', icon: 'image' },
  { source: 'camera', icon: 'camera' },
];

/** What can be added to a share. */
export function ShareSources(): ReactElement {
  const meeting = useActiveMeeting();
  const services = useServices();
  const dispatch = useDispatch();
  const isSharingScreen = useMeetingState((state) =>
    selectOwnItems(state).some(({ kind }) => kind === 'screen'),
  );
  const {
    mutate: addItem,
    isPending,
    variables: pendingSource,
  } = useMutation({
    mutationFn: (source: FileSource | 'screen') =>
      source === 'screen' ? shareScreen(meeting, services) : pickAndShareFiles(meeting, services, source),
    onSuccess: (isAdded) => isAdded && dispatch(panelClosed()),
    onError: showErrorToast,
  });

  return (
    <>
      {!isSharingScreen && (
        <Card hasRows>
          <ActionRow
            icon="smartphone"
            title={t('share.screen')}
            hint={t('share.screenHint')}
            hasChevron
            isDisabled={isPending}
            isLoading={isPending && pendingSource === 'screen'}
            onPress={() => addItem('screen')}
          />
        </Card>
      )}
      <AppText variant="overline">{t('share.addFile')}</AppText>
      <Row gap="small" align="stretch" style={styles.fileSources}>
        {FILE_SOURCES.map(({ source, icon }) => (
          <ActionCard
            key={source}
            icon={icon}
            label={t(`files.${source}`)}
            isDisabled={isPending}
            isLoading={isPending && pendingSource === source}
            onPress={() => addItem(source)}
          />
        ))}
      </Row>
      <AppText variant="caption">{t('files.limitsHint', { megabytes: MAX_FILE_MEGABYTES })}</AppText>
    </>
  );
}

const styles = StyleSheet.create({ fileSources: { flexWrap: 'wrap' } });
