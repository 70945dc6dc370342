import { isSamePage, type PageReference, type Viewport } from '@xinglin/protocol';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useActiveMeeting } from '@/context/ActiveMeetingContext';
import { ViewportPublisher } from '@/lib/share/ViewportPublisher';
import { useViewportControl, type ViewportControl } from './useViewportControl';

/** Signals are not ordered with events, so one that no settled viewport follows is given up after this long. */
const SIGNAL_LIFETIME_MS = 2000;

interface SharedViewport {
  control: ViewportControl;
  /** `false` while a viewer looks at a region of their own. */
  isFollowing: boolean;
  followPresenter: () => void;
}

/** The viewport of one page: the presenter's is sent to the room, and a viewer's follows it. */
export function useSharedViewport(
  page: PageReference,
  settledViewport: Viewport,
  isPresenter: boolean,
): SharedViewport {
  const { socket } = useActiveMeeting();
  const [isFollowing, setIsFollowing] = useState(true);
  const publisher = useMemo(() => new ViewportPublisher(socket, page), [socket, page]);
  const handleUserChange = useCallback(
    (viewport: Viewport) => (isPresenter ? publisher.publishViewport(viewport) : setIsFollowing(false)),
    [isPresenter, publisher],
  );
  const control = useViewportControl(settledViewport, handleUserChange);
  const { animateViewport } = control;

  useEffect(() => {
    const unsubscribe = socket.onConnect(publisher.saveViewport);
    return () => {
      unsubscribe();
      publisher.saveViewport();
    };
  }, [socket, publisher]);

  useEffect(() => {
    if (isPresenter || !isFollowing) {
      return undefined;
    }
    let expiryTimer: ReturnType<typeof setTimeout> | undefined;
    animateViewport(settledViewport);
    const unsubscribe = socket.onSignal('share.viewportMoved', (moved) => {
      if (isSamePage(moved, page)) {
        animateViewport(moved.viewport);
        clearTimeout(expiryTimer);
        expiryTimer = setTimeout(() => animateViewport(settledViewport), SIGNAL_LIFETIME_MS);
      }
    });
    return () => {
      unsubscribe();
      clearTimeout(expiryTimer);
    };
  }, [socket, page, settledViewport, isPresenter, isFollowing, animateViewport]);

  return { control, isFollowing, followPresenter: () => setIsFollowing(true) };
}
