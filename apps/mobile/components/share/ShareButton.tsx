import type { ReactElement } from 'react';
import { PanelButton } from '@/components/call/ToolbarButton';
import { useMeetingState } from '@/hooks/useMeetingState';
import { t } from '@/lib/i18n';
import { selectIsPresenter } from '@/lib/share/shareSelectors';

export function ShareButton(): ReactElement {
  const isPresenter = useMeetingState(selectIsPresenter);
  return (
    <PanelButton
      panel="share"
      icon="share"
      caption={t('share.title')}
      label={t(isPresenter ? 'share.presentingLabel' : 'share.title')}
      appearance={isPresenter ? 'active' : 'default'}
    />
  );
}
