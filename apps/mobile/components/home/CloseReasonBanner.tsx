import type { CloseReason } from '@xinglin/protocol';
import type { ReactElement } from 'react';
import { useDispatch } from 'react-redux';
import { Banner } from '@/components/ui';
import { useAppSelector } from '@/hooks/useStore';
import { t, type MessageKey } from '@/lib/i18n';
import { closeReasonDismissed } from '@/store/callSlice';

const MESSAGE_KEYS: Partial<Record<CloseReason, MessageKey>> = {
  denied: 'errors.participant_denied',
  removed: 'errors.participant_removed',
  ended: 'errors.meeting_ended',
  replaced: 'errors.connection_replaced',
};

/** Says why the user is back on Home, unless they left by themselves. */
export function CloseReasonBanner(): ReactElement | null {
  const dispatch = useDispatch();
  const reason = useAppSelector((state) => state.call.closeReason);
  const messageKey = reason && MESSAGE_KEYS[reason];
  if (!messageKey) {
    return null;
  }
  return (
    <Banner
      tone={reason === 'ended' ? 'notice' : 'warning'}
      icon="info"
      message={t(messageKey)}
      onDismiss={() => dispatch(closeReasonDismissed())}
    />
  );
}
