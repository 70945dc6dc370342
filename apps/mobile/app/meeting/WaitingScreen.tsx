import { formatMeetingNumber, selectSelf } from '@xinglin/protocol';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { ConnectionBanner } from '@/components/connection/ConnectionBanner';
import { RecordingNotice } from '@/components/recordings/RecordingNotice';
import {
  AppText,
  Badge,
  Button,
  Card,
  Column,
  DetailRow,
  Divider,
  FormBody,
  IconDisc,
  Page,
  SwitchRow,
} from '@/components/ui';
import { useActiveMeeting } from '@/context/ActiveMeetingContext';
import { useBackButton } from '@/hooks/useBackButton';
import { useDeviceToggle } from '@/hooks/useDeviceToggle';
import { useFormFactor } from '@/hooks/useFormFactor';
import { useLeavePrompt } from '@/hooks/useLeavePrompt';
import { useMeetingState } from '@/hooks/useMeetingState';
import { usePulseStyle } from '@/hooks/usePulseStyle';
import { t } from '@/lib/i18n';
import type { DeviceKind } from '@/lib/media/adapters';
import { colors, radii } from '@/lib/theme';
import { formatDayAndTime } from '@/lib/time';

function WaitingIllustration(): ReactElement {
  const pulseStyle = usePulseStyle();
  return (
    <View style={styles.illustration}>
      <Animated.View style={[styles.rings, pulseStyle]} />
      <IconDisc name="clock" size={104} color="onPrimary" fill="primary" />
    </View>
  );
}

/** Admission comes without warning, so the user sees and sets here what will be on. */
function DeviceSwitch({ device }: { device: DeviceKind }): ReactElement {
  const { icon, isEnabled, onPress } = useDeviceToggle(device);
  return <SwitchRow icon={icon} title={t(`join.${device}OnEntry`)} value={isEnabled} onChange={onPress} />;
}

export function WaitingScreen(): ReactElement {
  const activeMeeting = useActiveMeeting();
  const meeting = useMeetingState((state) => state.meeting);
  const displayName = useMeetingState((state) => selectSelf(state).displayName);
  const { isShort } = useFormFactor();
  useBackButton(useLeavePrompt().showPrompt);
  return (
    <Page>
      <FormBody
        hasStickyFooter
        footer={
          <Button variant="dangerOutline" label={t('call.leave')} onPress={() => activeMeeting.leave()} />
        }
      >
        <ConnectionBanner />
        <RecordingNotice />
        <Column gap="medium" align="center">
          {!isShort && <WaitingIllustration />}
          <AppText variant="hero" isCentered numberOfLines={3}>
            {meeting.title}
          </AppText>
          <AppText isCentered aria-live="polite">
            {t('join.waiting')}
          </AppText>
          {!meeting.moderatorPresent && <Badge tone="warning" label={t('join.hostAbsent')} />}
        </Column>
        <Card hasRows>
          <DeviceSwitch device="microphone" />
          <Divider />
          <DeviceSwitch device="camera" />
        </Card>
        {!isShort && (
          <Card hasRows>
            <DetailRow label={t('join.number')} value={formatMeetingNumber(meeting.number)} />
            <Divider />
            <DetailRow label={t('join.startTime')} value={formatDayAndTime(meeting.startAt)} />
            <Divider />
            <DetailRow label={t('join.name')} value={displayName} />
          </Card>
        )}
      </FormBody>
    </Page>
  );
}

const styles = StyleSheet.create({
  illustration: {
    width: 180,
    height: 180,
    alignItems: 'center',
    justifyContent: 'center',
  },
  rings: {
    position: 'absolute',
    inset: 0,
    borderWidth: 20,
    borderRadius: radii.round,
    borderColor: colors.tint,
    backgroundColor: colors.cardBorder,
  },
});
