import type { ReactElement } from 'react';
import { PanelBody } from '@/components/call/PanelBody';
import { LayoutControls } from '@/components/gallery/LayoutControls';
import { MuteAllButton } from '@/components/participants/MuteAllButton';
import { RecordingControls } from '@/components/recordings/RecordingControls';
import { Card, Divider } from '@/components/ui';
import { confirmWaitingRoomOff } from '@/lib/participants/confirmWaitingRoomOff';
import { SettingRow } from './SettingRow';

export function HostControlsPanel(): ReactElement {
  return (
    <PanelBody>
      <RecordingControls />
      <Card hasRows>
        <SettingRow setting="waitingRoom" icon="shield" confirmOff={confirmWaitingRoomOff} />
        <Divider />
        <SettingRow setting="locked" icon="lock" />
        <Divider />
        <SettingRow setting="allowOwnLayout" icon="layout" />
        <Divider />
        <SettingRow setting="allowPinning" icon="bookmark" />
      </Card>
      <LayoutControls />
      <MuteAllButton />
    </PanelBody>
  );
}
