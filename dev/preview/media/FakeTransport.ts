import { selectRoomParticipants, selectScreenPresenterId, type Participant } from '@xinglin/protocol';
import { shallowEqual } from 'react-redux';
import {
  EMPTY_REMOTE_STREAMS,
  GOOD_MEDIA_HEALTH,
  type MediaHealth,
  type MediaTransport,
  type VisibleTile,
} from '@/lib/media/transport/MediaTransport';
import type { MeetingChannel } from '@/lib/meeting/MeetingChannel';
import { ValueStore, type Unsubscribe } from '@/lib/ValueStore';
import { drawPortrait } from '../../simulation/portrait';
import { browserCapture } from './browserCapture';
import { createDrawingStream } from './drawingStream';
import { MONITOR_DRAWING } from './fakeCapture';

declare global {
  interface Window {
    /** Shows the states of a degraded link, from a test or the browser's console. */
    simulateMediaHealth?: (changes: Partial<MediaHealth>) => void;
  }
}

/** Sends nothing, and draws each remote stream locally. The first unmuted participant counts as speaking. */
export class FakeTransport implements MediaTransport {
  readonly remoteStreams = new ValueStore(EMPTY_REMOTE_STREAMS);
  readonly speakingIds = new ValueStore<string[]>([]);
  readonly health = new ValueStore(GOOD_MEDIA_HEALTH);
  private readonly tiles = new Set<VisibleTile>();
  private readonly streamsByDrawing = new Map<string, MediaStream>();
  private readonly unsubscribe: Unsubscribe;

  constructor(private readonly channel: MeetingChannel) {
    this.unsubscribe = channel.onStateChange(() => this.publishStreams());
    window.simulateMediaHealth = (changes) => this.health.setValue({ ...GOOD_MEDIA_HEALTH, ...changes });
  }

  sendStreams(): void {}

  setOriginalAudio(): void {}

  restartIce(): void {}

  registerTile(tile: VisibleTile): Unsubscribe {
    this.tiles.add(tile);
    this.publishStreams();
    return () => this.tiles.delete(tile);
  }

  close(): void {
    this.unsubscribe();
    this.streamsByDrawing.forEach(browserCapture.stopCapture);
  }

  private getStream(drawing: string): MediaStream {
    const stream = this.streamsByDrawing.get(drawing) ?? createDrawingStream(drawing);
    this.streamsByDrawing.set(drawing, stream);
    return stream;
  }

  private isCameraShown({ id, videoOn }: Participant): boolean {
    return videoOn && [...this.tiles].some(({ participantId }) => participantId === id);
  }

  private publishStreams(): void {
    const state = this.channel.getState();
    const others = selectRoomParticipants(state).filter(({ id }) => id !== state.selfId);
    const cameras = others
      .filter((other) => this.isCameraShown(other))
      .map(({ id, displayName }) => [id, this.getStream(drawPortrait(displayName))] as const);
    const hasScreen = others.some(({ id }) => id === selectScreenPresenterId(state));
    this.remoteStreams.setValue({
      cameras: Object.fromEntries(cameras),
      screen: hasScreen ? this.getStream(MONITOR_DRAWING) : null,
    });

    const speaker = others.find(({ audioMuted, connected }) => connected && !audioMuted);
    const speakingIds = speaker ? [speaker.id] : [];
    if (!shallowEqual(speakingIds, this.speakingIds.getValue())) {
      this.speakingIds.setValue(speakingIds);
    }
  }
}
