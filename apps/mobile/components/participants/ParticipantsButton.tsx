import type { ReactElement } from 'react';
import { PanelButton } from '@/components/call/ToolbarButton';
import { useMeetingState } from '@/hooks/useMeetingState';
import { t } from '@/lib/i18n';
import { selectParticipantIds } from '@/lib/participants/roster';

export function ParticipantsButton(): ReactElement {
  const waitingCount = useMeetingState((state) => selectParticipantIds(state, 'waiting').length);
  const caption = t('participants.toolbarLabel');
  const label =
    waitingCount > 0 ? `${caption}, ${t('participants.waitingSection', { count: waitingCount })}` : caption;
  return (
    <PanelButton
      panel="participants"
      icon="users"
      caption={caption}
      label={label}
      badgeCount={waitingCount}
    />
  );
}
