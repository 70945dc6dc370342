import { selectSelf } from '@xinglin/protocol';
import type { ReactElement } from 'react';
import { PanelButton } from '@/components/call/ToolbarButton';
import { useMeetingState } from '@/hooks/useMeetingState';
import { t } from '@/lib/i18n';

/** Shows the user's raised hand, since their own tile may be off screen. */
export function ReactionsButton(): ReactElement {
  const isHandRaised = useMeetingState((state) => selectSelf(state).handRaisedAt !== null);
  const caption = t('reactions.toolbarLabel');
  return (
    <PanelButton
      panel="reactions"
      icon="smile"
      caption={caption}
      label={isHandRaised ? `${caption}, ${t('reactions.handRaised')}` : caption}
      badgeEmoji={isHandRaised ? '✋' : undefined}
    />
  );
}
