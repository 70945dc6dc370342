import { FULL_PAGE_VIEWPORT } from '@xinglin/protocol';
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

function ScreenStatus({ name }: { name: string }): ReactElement {
  const isPresenter = useMeetingState(selectIsPresenter);
  const isPaused = useAppSelector((state) => state.connection.mediaHealth.isScreenPaused);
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
  return isPaused ? (
    <ContentMessage
      figure={<IconDisc name="wifi-off" color="callText" fill="callTile" />}
      title={t('share.screenPaused', { name })}
    />
  ) : (
    <ContentMessage
      figure={<Spinner color="callText" size="large" />}
      title={t('share.waitingForScreen', { name })}
    />
  );
}

/** The shared screen, which each viewer zooms alone. */
export function ScreenView({ fullScreenButton }: { fullScreenButton: ReactNode }): ReactElement {
  const { VideoView } = useAdapters().media;
  const stream = useStoreValue(useActiveMeeting().media.remoteStreams, ({ screen }) => screen);
  const name = useMeetingState(selectPresenterName);
  const control = useViewportControl(FULL_PAGE_VIEWPORT);
  return (
    <ContentFrame
      controls={
        <>
          {stream && <ZoomButton control={control} />}
          {fullScreenButton}
        </>
      }
    >
      {(viewSize) =>
        stream ? (
          <ZoomArea
            control={control}
            layout={{ viewSize, pageSize: viewSize }}
            label={t('share.screenOf', { name })}
            content={<VideoView stream={stream} fit="contain" {...viewSize} />}
          />
        ) : (
          <ScreenStatus name={name} />
        )
      }
    </ContentFrame>
  );
}
