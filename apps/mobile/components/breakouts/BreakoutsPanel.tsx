import type { ReactElement } from 'react';
import { PanelFooter, panelStyles } from '@/components/call/PanelBody';
import { Button, MessageCard } from '@/components/ui';
import { useCommand } from '@/hooks/useCommand';
import { useMeetingState } from '@/hooks/useMeetingState';
import { showDialog } from '@/lib/dialogs';
import { t } from '@/lib/i18n';
import { BroadcastForm } from './BroadcastForm';
import { DEFAULT_DRAFT_SETTINGS, DraftSettings } from './DraftSettings';
import { RoomList } from './RoomList';

function CreateButton(): ReactElement {
  const configure = useCommand('breakout.configure');
  return (
    <Button
      label={t('breakouts.create')}
      isLoading={configure.isPending}
      style={panelStyles.footerButton}
      onPress={() => configure.mutate(DEFAULT_DRAFT_SETTINGS)}
    />
  );
}

function OpenButton(): ReactElement {
  const openRooms = useCommand('breakout.open');
  return (
    <Button
      label={t('breakouts.open')}
      isLoading={openRooms.isPending}
      style={panelStyles.footerButton}
      onPress={() => openRooms.mutate({})}
    />
  );
}

function CloseButton({ isClosing }: { isClosing: boolean }): ReactElement {
  const closeRooms = useCommand('breakout.close');

  function confirmClose(): void {
    showDialog({
      title: t('breakouts.closeTitle'),
      message: t('breakouts.closeMessage'),
      actions: [{ label: t('breakouts.close'), variant: 'danger', onPress: () => closeRooms.mutate({}) }],
    });
  }

  return (
    <Button
      variant="dangerOutline"
      label={t(isClosing ? 'breakouts.closing' : 'breakouts.close')}
      isLoading={closeRooms.isPending || isClosing}
      style={panelStyles.footerButton}
      onPress={confirmClose}
    />
  );
}

export function BreakoutsPanel(): ReactElement {
  const status = useMeetingState(({ breakout }) => breakout?.status ?? null);
  const hasOpened = status === 'open' || status === 'closing';
  return (
    <>
      <RoomList status={status}>
        {hasOpened ? <BroadcastForm /> : <DraftSettings />}
        {status === null && (
          <MessageCard icon="columns" title={t('breakouts.emptyTitle')} message={t('breakouts.emptyHint')} />
        )}
      </RoomList>
      <PanelFooter>
        {status === null && <CreateButton />}
        {status === 'draft' && <OpenButton />}
        {hasOpened && <CloseButton isClosing={status === 'closing'} />}
      </PanelFooter>
    </>
  );
}
