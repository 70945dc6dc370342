import { selectRoomParticipants, type RosterState } from '@xinglin/protocol';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { panelStyles } from '@/components/call/PanelBody';
import { NameSearch, NoMatches } from '@/components/participants/NameSearch';
import {
  AppText,
  Avatar,
  Column,
  Divider,
  Icon,
  IconButton,
  IconDisc,
  Row,
  Touchable,
} from '@/components/ui';
import { useMeetingState } from '@/hooks/useMeetingState';
import { useAppSelector } from '@/hooks/useStore';
import { t } from '@/lib/i18n';
import { filterByName } from '@/lib/participants/search';
import { spacing } from '@/lib/theme';
import { recipientChosen, type ChatRecipient } from '@/store/chatSlice';

interface RecipientRowProps {
  /** `null` is everyone. */
  recipient: ChatRecipient | null;
  onChoose: (recipient: ChatRecipient | null) => void;
}

function selectRecipients(state: RosterState): ChatRecipient[] {
  return selectRoomParticipants(state)
    .filter(({ id }) => id !== state.selfId)
    .map(({ id, displayName }) => ({ id, displayName }));
}

function RecipientRow({ recipient, onChoose }: RecipientRowProps): ReactElement {
  const isSelected = useAppSelector(({ chat }) => chat.recipient?.id === recipient?.id);
  const name = recipient?.displayName ?? t('chat.everyone');
  return (
    <Touchable role="radio" aria-checked={isSelected} label={name} onPress={() => onChoose(recipient)}>
      <Row gap="medium" style={styles.row}>
        {recipient ? <Avatar name={name} /> : <IconDisc name="users" />}
        <Column isFlexible>
          <AppText variant="row" numberOfLines={2}>
            {name}
          </AppText>
          {recipient && <AppText variant="caption">{t('chat.private')}</AppText>}
        </Column>
        {isSelected && <Icon name="check" />}
      </Row>
    </Touchable>
  );
}

export function RecipientPicker({ onClose }: { onClose: () => void }): ReactElement {
  const dispatch = useDispatch();
  const query = useAppSelector(({ call }) => call.nameQuery);
  const recipients = useMeetingState(selectRecipients);

  function chooseRecipient(recipient: ChatRecipient | null): void {
    dispatch(recipientChosen(recipient));
    onClose();
  }

  return (
    <FlatList
      data={filterByName(recipients, query)}
      renderItem={({ item }) => <RecipientRow recipient={item} onChoose={chooseRecipient} />}
      ItemSeparatorComponent={Divider}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={panelStyles.content}
      ListEmptyComponent={query === '' ? undefined : <NoMatches />}
      ListHeaderComponent={
        <Column>
          <Row gap="small" style={styles.search}>
            <IconButton icon="chevron-left" label={t('common.back')} onPress={onClose} />
            <Column isFlexible>
              <NameSearch />
            </Column>
          </Row>
          <RecipientRow recipient={null} onChoose={chooseRecipient} />
          <Divider />
        </Column>
      }
    />
  );
}

const styles = StyleSheet.create({
  search: { paddingBottom: spacing.small },
  row: { paddingVertical: spacing.small },
});
