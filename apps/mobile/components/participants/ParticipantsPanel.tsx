import type { ReactElement } from 'react';
import { FlatList } from 'react-native';
import { PanelFooter, panelStyles } from '@/components/call/PanelBody';
import { AppText, Button, Column, Divider } from '@/components/ui';
import { useInvite } from '@/hooks/useInvite';
import { useMeetingState } from '@/hooks/useMeetingState';
import { t } from '@/lib/i18n';
import { selectParticipantIds } from '@/lib/participants/roster';
import { ParticipantRow } from './ParticipantRow';
import { WaitingSection } from './WaitingSection';

export function ParticipantsPanel(): ReactElement {
  const admittedIds = useMeetingState((state) => selectParticipantIds(state, 'admitted'));
  const sendInvitation = useInvite();
  return (
    <>
      <FlatList
        data={admittedIds}
        keyExtractor={(participantId) => participantId}
        renderItem={({ item }) => <ParticipantRow participantId={item} />}
        ItemSeparatorComponent={Divider}
        contentContainerStyle={panelStyles.content}
        ListHeaderComponent={
          <Column gap="card">
            <WaitingSection />
            <AppText variant="overline" color="body" role="heading">
              {t('participants.admittedSection', { count: admittedIds.length })}
            </AppText>
          </Column>
        }
      />
      <PanelFooter>
        <Button
          variant="tonal"
          icon="user-plus"
          label={t('invitation.invite')}
          style={panelStyles.footerButton}
          onPress={sendInvitation}
        />
      </PanelFooter>
    </>
  );
}
