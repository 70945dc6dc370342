import type { ReactElement } from 'react';
import { AudioOnlyRow } from '@/components/connection/AudioOnlyRow';
import { DeviceRows } from '@/components/devices/DeviceRows';
import { ViewRows } from '@/components/gallery/ViewRows';
import { ModeratorLinks } from '@/components/hostControls/ModeratorLinks';
import { Card } from '@/components/ui';
import { PanelBody } from './PanelBody';

export function MorePanel(): ReactElement {
  return (
    <PanelBody>
      <ModeratorLinks />
      <Card hasRows>
        <ViewRows />
      </Card>
      <Card hasRows>
        <DeviceRows />
        <AudioOnlyRow />
      </Card>
    </PanelBody>
  );
}
