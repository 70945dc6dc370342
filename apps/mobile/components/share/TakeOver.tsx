import { selectParticipant, type TakeOverRequest } from '@xinglin/protocol';
import type { ReactElement } from 'react';
import { useDispatch } from 'react-redux';
import { AppText, Banner, Button, Card, ListRow } from '@/components/ui';
import { useServerClock } from '@/hooks/useClock';
import { useCommand } from '@/hooks/useCommand';
import { useIsModerator, useMeetingState } from '@/hooks/useMeetingState';
import { t } from '@/lib/i18n';
import { selectIsPresenter, selectPresenterName } from '@/lib/share/shareSelectors';
import { panelClosed } from '@/store/callSlice';

/** The share sheet's content while someone else presents. */
export function TakeOverCard(): ReactElement {
  const dispatch = useDispatch();
  const name = useMeetingState(selectPresenterName);
  const hasRequested = useMeetingState((state) => state.takeOverRequest?.requesterId === state.selfId);
  const request = useCommand('share.requestTakeOver');
  return (
    <>
      <Card hasRows>
        <ListRow icon="cast" title={t('share.presenting', { name })} hint={t('share.takeOverHint')} />
      </Card>
      <Button
        label={t(hasRequested ? 'share.takeOverWaiting' : 'share.requestTakeOver')}
        isLoading={request.isPending || hasRequested}
        onPress={() => request.mutate({}, { onSuccess: () => dispatch(panelClosed()) })}
      />
    </>
  );
}

function OwnRequestBanner({ expiresAt }: TakeOverRequest): ReactElement {
  const cancel = useCommand('share.cancelTakeOver');
  const seconds = Math.max(0, Math.round((Date.parse(expiresAt) - useServerClock(1000)) / 1000));
  return (
    <Banner tone="notice" icon="clock" message={t('share.takeOverWaiting')}>
      <AppText variant="caption" color="noticeText" isTabular>
        {t('share.seconds', { count: seconds })}
      </AppText>
      <Button size="small" variant="text" label={t('common.cancel')} onPress={() => cancel.mutate({})} />
    </Banner>
  );
}

function IncomingRequestBanner({ requesterId }: TakeOverRequest): ReactElement {
  const answer = useCommand('share.answerTakeOver');
  const name = useMeetingState((state) => selectParticipant(state, requesterId)?.displayName ?? '');
  return (
    <Banner tone="warning" icon="share" message={t('share.takeOverRequested', { name })}>
      {[false, true].map((approved) => (
        <Button
          key={String(approved)}
          size="small"
          variant={approved ? 'text' : 'dangerText'}
          label={t(approved ? 'share.allow' : 'share.decline')}
          isDisabled={answer.isPending}
          onPress={() => answer.mutate({ requesterId, approved })}
        />
      ))}
    </Banner>
  );
}

export function TakeOverBanner(): ReactElement | null {
  const request = useMeetingState((state) => state.takeOverRequest);
  const selfId = useMeetingState((state) => state.selfId);
  const isPresenter = useMeetingState(selectIsPresenter);
  const isModerator = useIsModerator();
  if (request?.requesterId === selfId) {
    return <OwnRequestBanner {...request} />;
  }
  return request && (isPresenter || isModerator) ? <IncomingRequestBanner {...request} /> : null;
}
