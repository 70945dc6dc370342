import type { ReactElement } from 'react';
import { Card } from '@/components/ui';
import { OriginalAudioRow } from './OriginalAudioRow';

/** The device's preferences for a call, as Pre-join and Settings show them. */
export function MediaOptions(): ReactElement {
  return (
    <Card hasRows>
      <OriginalAudioRow />
    </Card>
  );
}
