import {
  MEDIA_SOURCES,
  selectRoomParticipants,
  selectScreenPresenterId,
  selectSelf,
  type MediaSource,
  type MeetingState,
  type Participant,
  type VideoDemand,
} from '@xinglin/protocol';
import { getTrackDirectory } from '../dataPaths';
import type { MediaPlan, Subscription } from './MediaServer';

// The remote tiles on the first page of a phone's gallery.
const INITIAL_CAMERA_COUNT = 3;

export const EMPTY_MEDIA_PLAN: MediaPlan = { allowedSources: [], subscriptions: [], trackDirectory: null };

export interface MediaPlanInput {
  state: MeetingState;
  sessionRoomId: string | null;
  /** `null` until the client has reported its tiles. */
  videoDemand: VideoDemand[] | null;
  isScreenPaused?: boolean;
  dataDirectory: string;
}

function listActiveSources(state: MeetingState, participant: Participant): MediaSource[] {
  const isActive: Record<MediaSource, boolean> = {
    microphone: !participant.audioMuted,
    camera: participant.videoOn,
    screen: selectScreenPresenterId(state) === participant.id,
  };
  return MEDIA_SOURCES.filter((source) => isActive[source]);
}

/**
 * Viewers stay subscribed to a screen whose tab is inactive, so that a switch to it needs no negotiation.
 * They receive nothing meanwhile, because the screen is not among the presenter's `allowedSources`.
 */
function listSubscribableSources(state: MeetingState, participant: Participant): MediaSource[] {
  const { share } = state;
  const devices = listActiveSources(state, participant).filter((source) => source !== 'screen');
  const hasScreenItem =
    share?.presenterId === participant.id && share.items.some(({ kind }) => kind === 'screen');
  return hasScreenItem ? [...devices, 'screen'] : devices;
}

/** Predicting the first page starts video a round trip before the client could ask for it. */
function predictVideoDemand(others: Participant[]): VideoDemand[] {
  return others.slice(0, INITIAL_CAMERA_COUNT).map(({ id }) => ({ participantId: id, spatialLayer: 0 }));
}

export function planMedia(input: MediaPlanInput): MediaPlan {
  const { state, sessionRoomId, videoDemand, isScreenPaused, dataDirectory } = input;
  const self = selectSelf(state);
  if (self.state !== 'admitted' || self.roomId !== sessionRoomId) {
    return EMPTY_MEDIA_PLAN;
  }
  const others = selectRoomParticipants(state).filter(({ id }) => id !== self.id);
  const cameras = videoDemand ?? predictVideoDemand(others);
  const subscriptions = others.flatMap((other) =>
    listSubscribableSources(state, other).flatMap((source): Subscription[] => {
      if (source === 'screen' && isScreenPaused) {
        return [];
      }
      if (source !== 'camera') {
        return [{ participantId: other.id, source, spatialLayer: 2 }];
      }
      const demand = cameras.find(({ participantId }) => participantId === other.id);
      return demand ? [{ ...demand, source }] : [];
    }),
  );
  const recording = self.roomId === null ? state.recording : null;
  return {
    allowedSources: listActiveSources(state, self),
    subscriptions,
    trackDirectory: recording && getTrackDirectory(dataDirectory, state.meeting.id, recording.id),
  };
}
