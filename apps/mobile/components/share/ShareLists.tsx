import { MAX_SHARE_ITEM_COUNT, type ShareItem, type ShareSession } from '@xinglin/protocol';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { ActionRow, AppText, Card, Column, IconButton, IconDisc, Row, Touchable } from '@/components/ui';
import { useActiveMeeting } from '@/context/ActiveMeetingContext';
import { useServices } from '@/context/ServicesContext';
import { useCommand } from '@/hooks/useCommand';
import { useMeetingState } from '@/hooks/useMeetingState';
import { useAppSelector } from '@/hooks/useStore';
import { showDialog } from '@/lib/dialogs';
import { getUploadTitle } from '@/lib/files/uploadProgress';
import { t } from '@/lib/i18n';
import { requeueUpload } from '@/lib/share/shareActions';
import { getItemIcon, getItemTitle, selectOwnItems } from '@/lib/share/shareSelectors';
import { spacing } from '@/lib/theme';
import { panelClosed } from '@/store/callSlice';

function SharedItemRow({ item, share }: { item: ShareItem; share: ShareSession }): ReactElement {
  const dispatch = useDispatch();
  const activate = useCommand('share.activate');
  const remove = useCommand('share.removeItem');
  const hasStrokes = useMeetingState(({ strokes }) => strokes.some(({ itemId }) => itemId === item.id));
  const title = getItemTitle(item, share.items);
  const isActive = item.id === share.activeItemId;
  const details = [
    isActive && t('share.showingNow'),
    item.kind === 'file' &&
      item.pageCount > 1 &&
      t('share.pageOf', { number: item.pageIndex + 1, total: item.pageCount }),
  ].filter(Boolean);

  const removeItem = (): void => remove.mutate({ itemId: item.id });
  const confirmRemoval = (): void =>
    showDialog({
      title: t('share.removeTitle', { title }),
      message: t('share.removeMessage'),
      actions: [{ label: t('share.remove'), variant: 'danger', onPress: removeItem }],
    });

  return (
    <Row>
      <Touchable
        role="tab"
        label={title}
        aria-selected={isActive}
        style={styles.tab}
        onPress={() => activate.mutate({ itemId: item.id }, { onSuccess: () => dispatch(panelClosed()) })}
      >
        <IconDisc
          name={getItemIcon(item)}
          size={40}
          color={isActive ? 'onPrimary' : 'primary'}
          fill={isActive ? 'primary' : 'tint'}
        />
        <Column isFlexible>
          <AppText variant="row" numberOfLines={1} ellipsizeMode="middle">
            {title}
          </AppText>
          {details.length > 0 && <AppText variant="caption">{details.join(' · ')}</AppText>}
        </Column>
      </Touchable>
      <IconButton
        icon="x"
        variant="text"
        label={t('share.removeItem', { title })}
        isLoading={remove.isPending}
        onPress={hasStrokes ? confirmRemoval : removeItem}
      />
    </Row>
  );
}

export function SharedItems({ share }: { share: ShareSession }): ReactElement {
  return (
    <>
      <AppText variant="overline">
        {t('share.itemsSection', { number: share.items.length, total: MAX_SHARE_ITEM_COUNT })}
      </AppText>
      <Card hasRows style={styles.itemsCard}>
        {share.items.map((item) => (
          <SharedItemRow key={item.id} item={item} share={share} />
        ))}
      </Card>
    </>
  );
}

/** What the user shared before in this meeting. The server still has it, so sharing it again is immediate. */
export function EarlierUploads(): ReactElement | null {
  const meeting = useActiveMeeting();
  const services = useServices();
  const dispatch = useDispatch();
  const items = useMeetingState(selectOwnItems);
  const uploads = useAppSelector((state) => state.share.uploads).filter(
    (upload) => upload.status === 'shared' && !items.some(({ id }) => id === upload.id),
  );
  if (uploads.length === 0) {
    return null;
  }
  return (
    <>
      <AppText variant="overline">{t('share.shareAgain')}</AppText>
      <Card hasRows>
        {uploads.map((upload) => (
          <ActionRow
            key={upload.id}
            icon="rotate-ccw"
            title={getUploadTitle(upload)}
            onPress={() => {
              requeueUpload(meeting, services, upload);
              dispatch(panelClosed());
            }}
          />
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  itemsCard: { paddingRight: spacing.tiny },
  tab: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.medium, paddingVertical: 6 },
});
