import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { ConnectionBanner } from '@/components/connection/ConnectionBanner';
import { DevicePreview } from '@/components/devices/DevicePreview';
import { MediaOptions } from '@/components/devices/MediaOptions';
import { PermissionBanner } from '@/components/devices/PermissionBanner';
import { RecordingNotice } from '@/components/recordings/RecordingNotice';
import { AppText, Button, Column, ErrorBanner, IconButton, Page, Row } from '@/components/ui';
import { useActiveMeeting } from '@/context/ActiveMeetingContext';
import { useServices } from '@/context/ServicesContext';
import { useBackButton } from '@/hooks/useBackButton';
import { useFormFactor } from '@/hooks/useFormFactor';
import { useMeetingState } from '@/hooks/useMeetingState';
import { enableAllDevices } from '@/lib/devices/permissions';
import { t } from '@/lib/i18n';
import { navigationRef } from '@/lib/navigation';
import { sizes, spacing } from '@/lib/theme';
import { showErrorToast } from '@/lib/toasts';

function PrejoinHeader(): ReactElement {
  const meeting = useActiveMeeting();
  const { title, hostName } = useMeetingState((state) => state.meeting);

  function goBack(): void {
    navigationRef.goBack();
    meeting.leave();
  }

  useBackButton(goBack);
  return (
    <Row gap="medium" style={styles.header}>
      <IconButton icon="arrow-left" label={t('common.back')} onPress={goBack} />
      <Column isFlexible>
        <AppText variant="section" role="heading" numberOfLines={1}>
          {title}
        </AppText>
        <AppText variant="caption" numberOfLines={1}>
          {t('join.hostedBy', { name: hostName })}
        </AppText>
      </Column>
    </Row>
  );
}

export function PrejoinScreen(): ReactElement {
  const services = useServices();
  const meeting = useActiveMeeting();
  const { isTablet, isLandscape } = useFormFactor();
  const permissionRequest = useRef<Promise<void>>(undefined);
  useEffect(() => {
    permissionRequest.current = enableAllDevices(services).catch(showErrorToast);
  }, [services]);
  const join = useMutation({
    mutationFn: async () => {
      // A permission prompt answered after joining would turn its device on during the call.
      await permissionRequest.current;
      if (services.activeMeeting.getValue() === meeting) {
        await meeting.join();
      }
    },
  });

  const isSideBySide = isTablet || isLandscape;
  const preview = <DevicePreview isJoining={join.isPending || join.isSuccess} />;
  return (
    <Page>
      <SafeAreaView edges={['bottom']} style={[styles.screen, isTablet && styles.tabletScreen]}>
        <PrejoinHeader />
        <Row isFlexible align="stretch">
          {isSideBySide && <Column style={styles.sidePreview}>{preview}</Column>}
          <Column isFlexible>
            <ScrollView contentContainerStyle={styles.options}>
              <ConnectionBanner />
              <RecordingNotice />
              <PermissionBanner />
              {!isSideBySide && preview}
              <MediaOptions />
            </ScrollView>
            <Column gap="small" style={styles.footer}>
              {join.error && <ErrorBanner error={join.error} onRetry={join.mutate} />}
              <Button label={t('join.enter')} isLoading={join.isPending} onPress={join.mutate} />
            </Column>
          </Column>
        </Row>
      </SafeAreaView>
    </Page>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: sizes.listWidth },
  tabletScreen: { maxHeight: 640, marginVertical: 'auto' },
  header: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.medium },
  sidePreview: { flex: 1.15, paddingLeft: spacing.gutter, paddingBottom: spacing.gutter },
  options: {
    flexGrow: 1,
    gap: spacing.medium,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.medium,
  },
  footer: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.gutter },
});
