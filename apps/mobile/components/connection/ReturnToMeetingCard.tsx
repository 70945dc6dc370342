import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { formatMeetingNumber } from '@xinglin/protocol';
import type { ReactElement } from 'react';
import { AppText, Button, Card, Column, ErrorBanner, IconButton, IconDisc, Row } from '@/components/ui';
import { useServices } from '@/context/ServicesContext';
import { useFormFactor } from '@/hooks/useFormFactor';
import { useStoreValue } from '@/hooks/useStore';
import type { SavedParticipation } from '@/lib/connection/ParticipationStorage';
import { returnToMeeting } from '@/lib/connection/returnToMeeting';
import { t } from '@/lib/i18n';

function SavedMeetingCard({ saved }: { saved: SavedParticipation }): ReactElement {
  const services = useServices();
  const resume = useMutation({ mutationFn: () => returnToMeeting(services, saved) });
  const { isTablet, isLandscape } = useFormFactor();
  const isWide = isTablet || isLandscape;
  const { title, number } = saved.grant.meeting;

  function dismissCard(): void {
    services.activeMeeting.getValue()?.leave();
    services.participationStorage.clearParticipation();
  }

  const returnButton = (
    <Button label={t('connection.returnAction')} isLoading={resume.isPending} onPress={resume.mutate} />
  );
  return (
    <Card gap="medium">
      <Row gap="medium">
        <IconDisc name="rotate-ccw" />
        <Column isFlexible>
          <AppText variant="caption">{t('connection.returnTitle')}</AppText>
          <AppText variant="section" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="caption" isTabular>
            {formatMeetingNumber(number)}
          </AppText>
        </Column>
        {isWide && returnButton}
        <IconButton icon="x" variant="text" label={t('connection.dismissReturn')} onPress={dismissCard} />
      </Row>
      {resume.error && <ErrorBanner error={resume.error} onRetry={resume.mutate} />}
      {!isWide && returnButton}
    </Card>
  );
}

/** Offers the meeting that the app was in when it last stopped. */
export function ReturnToMeetingCard(): ReactElement | null {
  const saved = useStoreValue(useServices().participationStorage.saved, (value) => value);
  // Home stays mounted behind a meeting, which is saved too.
  return useIsFocused() && saved ? <SavedMeetingCard saved={saved} /> : null;
}
