import type { ComponentType } from 'react';
import { BackgroundPanel } from '@/components/backgrounds/BackgroundPanel';
import { BreakoutsPanel } from '@/components/breakouts/BreakoutsPanel';
import { ChatPanel } from '@/components/chat/ChatPanel';
import { HostControlsPanel } from '@/components/hostControls/HostControlsPanel';
import { ParticipantsPanel } from '@/components/participants/ParticipantsPanel';
import { ReactionsPanel } from '@/components/reactions/ReactionsPanel';
import { SharePanel } from '@/components/share/SharePanel';
import type { MessageKey } from '@/lib/i18n';
import type { PanelName } from '@/store/callSlice';
import { DetailsPanel } from './DetailsPanel';
import { MorePanel } from './MorePanel';

export interface PanelDefinition {
  titleKey: MessageKey;
  /** The height of the sheet on a phone. */
  height: 'full' | 'content';
  /** Beside the stage, a panel that is open for a moment covers a corner instead of rearranging the stage. */
  isPopover?: boolean;
  isForModerators?: boolean;
  Content: ComponentType;
}

export const PANELS: Record<PanelName, PanelDefinition> = {
  background: { titleKey: 'backgrounds.title', height: 'content', Content: BackgroundPanel },
  breakouts: { titleKey: 'breakouts.title', height: 'full', isForModerators: true, Content: BreakoutsPanel },
  chat: { titleKey: 'chat.title', height: 'full', Content: ChatPanel },
  hostControls: {
    titleKey: 'hostControls.title',
    height: 'full',
    isForModerators: true,
    Content: HostControlsPanel,
  },
  reactions: { titleKey: 'reactions.title', height: 'content', isPopover: true, Content: ReactionsPanel },
  share: { titleKey: 'share.title', height: 'content', Content: SharePanel },
  details: { titleKey: 'call.details', height: 'content', isPopover: true, Content: DetailsPanel },
  more: { titleKey: 'call.more', height: 'content', isPopover: true, Content: MorePanel },
  participants: { titleKey: 'participants.title', height: 'full', Content: ParticipantsPanel },
};
