import type { ReactElement } from 'react';
import { SectionList, StyleSheet, type SectionListData } from 'react-native';
import { PanelFooter, panelStyles } from '@/components/call/PanelBody';
import { AppText, Button, Divider, Row } from '@/components/ui';
import { useFormFactor } from '@/hooks/useFormFactor';
import { useInvite } from '@/hooks/useInvite';
import { useIsModerator, useMeetingState } from '@/hooks/useMeetingState';
import { useAppSelector } from '@/hooks/useStore';
import { t } from '@/lib/i18n';
import { selectRosterSections } from '@/lib/participants/roster';
import { spacing } from '@/lib/theme';
import { MuteAllButton } from './MuteAllButton';
import { NameSearch, NoMatches } from './NameSearch';
import { ParticipantRow } from './ParticipantRow';
import { WaitingFooter, WaitingHeader, WaitingRow } from './WaitingSection';

type RosterSection = SectionListData<string, { header: ReactElement; footer: ReactElement | null }>;

function buildSections(waitingIds: string[], admittedIds: string[]): RosterSection[] {
  const sections: RosterSection[] = [
    {
      key: 'waiting',
      data: waitingIds,
      header: <WaitingHeader waitingIds={waitingIds} />,
      renderItem: ({ item }) => <WaitingRow participantId={item} />,
      footer: <WaitingFooter />,
    },
    {
      key: 'admitted',
      data: admittedIds,
      header: (
        <AppText variant="overline" color="body" role="heading" style={styles.heading}>
          {t('participants.admittedSection', { count: admittedIds.length })}
        </AppText>
      ),
      renderItem: ({ item }) => <ParticipantRow participantId={item} />,
      ItemSeparatorComponent: Divider,
      footer: null,
    },
  ];
  return sections.filter(({ data }) => data.length > 0);
}

function ActionButtons(): ReactElement {
  const isModerator = useIsModerator();
  const sendInvitation = useInvite();
  return (
    <>
      <Button
        variant="tonal"
        icon="user-plus"
        label={t('invitation.invite')}
        style={panelStyles.footerButton}
        onPress={sendInvitation}
      />
      {isModerator && <MuteAllButton style={panelStyles.footerButton} />}
    </>
  );
}

/** On a phone held sideways the buttons scroll with the list, which a fixed footer would leave one row high. */
export function ParticipantsPanel(): ReactElement {
  const { isShort } = useFormFactor();
  const query = useAppSelector(({ call }) => call.nameQuery);
  const { waitingIds, admittedIds } = useMeetingState((state) => selectRosterSections(state, query));
  return (
    <>
      <SectionList
        sections={buildSections(waitingIds, admittedIds)}
        keyExtractor={(participantId) => participantId}
        renderSectionHeader={({ section }) => section.header}
        renderSectionFooter={({ section }) => section.footer}
        stickySectionHeadersEnabled={false}
        initialNumToRender={14}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={panelStyles.content}
        ListHeaderComponent={<NameSearch />}
        ListEmptyComponent={NoMatches}
        ListFooterComponent={
          isShort ? (
            <Row gap="medium">
              <ActionButtons />
            </Row>
          ) : undefined
        }
      />
      {!isShort && (
        <PanelFooter>
          <ActionButtons />
        </PanelFooter>
      )}
    </>
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: spacing.card } });
