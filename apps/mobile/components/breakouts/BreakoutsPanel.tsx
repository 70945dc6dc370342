import type { BreakoutStatus } from '@xinglin/protocol';
import type { ReactElement } from 'react';
import { PanelFooter, panelStyles } from '@/components/call/PanelBody';
import { Button, MessageCard, Row } from '@/components/ui';
import { useCommand } from '@/hooks/useCommand';
import { useFormFactor } from '@/hooks/useFormFactor';
import { useIsKeyboardCompact } from '@/hooks/useIsKeyboardCompact';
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

function NextStepButton({ status }: { status: BreakoutStatus | null }): ReactElement {
  if (status === null) {
    return <CreateButton />;
  }
  return status === 'draft' ? <OpenButton /> : <CloseButton isClosing={status === 'closing'} />;
}

export function BreakoutsPanel(): ReactElement {
  const status = useMeetingState(({ breakout }) => breakout?.status ?? null);
  // On a phone held sideways, a footer would leave no height for the rooms.
  const { isShort } = useFormFactor();
  const isKeyboardCompact = useIsKeyboardCompact();
  const button = <NextStepButton status={status} />;
  return (
    <>
      <RoomList status={status}>
        {isShort && !isKeyboardCompact && <Row>{button}</Row>}
        {status === 'open' || status === 'closing' ? <BroadcastForm /> : <DraftSettings />}
        {status === null && (
          <MessageCard icon="columns" title={t('breakouts.emptyTitle')} message={t('breakouts.emptyHint')} />
        )}
      </RoomList>
      {!isShort && <PanelFooter>{button}</PanelFooter>}
    </>
  );
}
