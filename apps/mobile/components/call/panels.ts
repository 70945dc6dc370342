import type { ComponentType } from 'react';
import { ParticipantsPanel } from '@/components/participants/ParticipantsPanel';
import type { MessageKey } from '@/lib/i18n';
import type { PanelName } from '@/store/callSlice';
import { DetailsPanel } from './DetailsPanel';
import { MorePanel } from './MorePanel';

export interface PanelDefinition {
  titleKey: MessageKey;
  /** The height of the sheet on a phone. */
  height: 'full' | 'content';
  isForModerators?: boolean;
  Content: ComponentType;
}

export const PANELS: Record<PanelName, PanelDefinition> = {
  details: { titleKey: 'call.details', height: 'content', Content: DetailsPanel },
  more: { titleKey: 'call.more', height: 'content', Content: MorePanel },
  participants: { titleKey: 'participants.title', height: 'full', Content: ParticipantsPanel },
};
