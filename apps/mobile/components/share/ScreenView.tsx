import { FULL_PAGE_VIEWPORT, type Size } from '@xinglin/protocol';
import type { ReactElement, ReactNode } from 'react';
import { IconDisc, Spinner } from '@/components/ui';
import { useActiveMeeting } from '@/context/ActiveMeetingContext';
import { useAdapters } from '@/context/ServicesContext';
import { useMeetingState } from '@/hooks/useMeetingState';
import { useAppSelector, useStoreValue } from '@/hooks/useStore';
import { t } from '@/lib/i18n';
import { selectIsPresenter, selectPresenterName } from '@/lib/share/shareSelectors';
import { ContentFrame, ContentMessage } from './ContentFrame';
import { useViewportControl } from './useViewportControl';
import { ZoomArea, ZoomButton } from './ZoomArea';

/** The shared screen, which each viewer zooms alone. */
export function ScreenView({ expandButton }: { expandButton: ReactNode }): ReactElement {
  const { VideoView } = useAdapters().media;
  const stream = useStoreValue(useActiveMeeting().media.remoteStreams, ({ screen }) => screen);
  const isPresenter = useMeetingState(selectIsPresenter);
  const name = useMeetingState(selectPresenterName);
  const isPaused = useAppSelector((state) => state.connection.mediaHealth.isScreenPaused);
  const control = useViewportControl(FULL_PAGE_VIEWPORT);

  // Showing the presenter their own screen would send the room an endless mirror.
  if (isPresenter) {
    return (
      <ContentMessage
        figure={<IconDisc name="cast" size={56} color="onPrimary" fill="primary" />}
        title={t('share.sharingScreen')}
        hint={t('share.sharingScreenHint')}
      />
    );
  }
  if (isPaused) {
    return (
      <ContentMessage
        figure={<IconDisc name="wifi-off" color="callText" fill="callTile" />}
        title={t('share.screenPaused', { name })}
      />
    );
  }
  if (!stream) {
    return (
      <ContentMessage
        figure={<Spinner color="callText" size="large" />}
        title={t('share.waitingForScreen', { name })}
      />
    );
  }
  return (
    <ContentFrame
      controls={
        <>
          <ZoomButton control={control} />
          {expandButton}
        </>
      }
    >
      {(viewSize: Size) => (
        <ZoomArea
          control={control}
          layout={{ viewSize, pageSize: viewSize }}
          label={t('share.screenOf', { name })}
          content={<VideoView stream={stream} fit="contain" {...viewSize} />}
        />
      )}
    </ContentFrame>
  );
}
