import type { ReactElement } from 'react';
import { DeviceRows } from '@/components/devices/DeviceRows';
import { ViewRows } from '@/components/gallery/ViewRows';
import { Card } from '@/components/ui';
import { PanelBody } from './PanelBody';

export function MorePanel(): ReactElement {
  return (
    <PanelBody>
      <Card hasRows>
        <ViewRows />
      </Card>
      <Card hasRows>
        <DeviceRows />
      </Card>
    </PanelBody>
  );
}
