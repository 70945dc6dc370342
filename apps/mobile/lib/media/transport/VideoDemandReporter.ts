import { selectParticipant, selectScreenPresenterId, type MeetingState } from '@xinglin/protocol';
import type { MeetingChannel } from '../../meeting/MeetingChannel';
import type { Unsubscribe } from '../../ValueStore';
import { adaptDownlink, INITIAL_DOWNLINK_STATE } from './downlinkPolicy';
import type { LinkSample } from './LinkSampler';
import type { VisibleTile } from './MediaTransport';
import {
  listAllocations,
  selectAllocation,
  type SharedContent,
  type VideoAllocation,
} from './videoAllocation';

// A new view registers its tiles only once it has been measured. A report before that would end the
// subscriptions that it is about to need.
const TILE_REMOVAL_DELAY_MS = 500;

function selectReceivedContent(state: MeetingState): SharedContent {
  if (!state.share || state.share.presenterId === state.selfId) {
    return 'none';
  }
  return selectScreenPresenterId(state) ? 'screen' : 'file';
}

/** Tells the server which video to send: what is on screen, as far as the downlink carries it. */
export class VideoDemandReporter {
  private readonly tiles = new Set<VisibleTile>();
  /** These stay requested until another tile is registered or the delay has passed. */
  private hiddenTiles: VisibleTile[] = [];
  private removalTimer: ReturnType<typeof setTimeout> | undefined;
  private downlink = INITIAL_DOWNLINK_STATE;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private lastReport: string | undefined;

  constructor(private readonly channel: MeetingChannel) {}

  get allocation(): VideoAllocation {
    return selectAllocation(this.listAllocations(), this.downlink);
  }

  registerTile(tile: VisibleTile): Unsubscribe {
    this.tiles.add(tile);
    this.deleteHiddenTiles();
    return () => {
      this.tiles.delete(tile);
      this.hiddenTiles.push(tile);
      this.removalTimer ??= setTimeout(() => this.deleteHiddenTiles(), TILE_REMOVAL_DELAY_MS);
    };
  }

  addSample(sample: LinkSample): void {
    const { isDownloadingPage } = this.channel;
    this.downlink = adaptDownlink(this.downlink, sample, this.listAllocations(), isDownloadingPage);
    this.scheduleReport();
  }

  resetBudget(): void {
    this.downlink = INITIAL_DOWNLINK_STATE;
  }

  /** Before the first report it does nothing, because an empty one would cancel the server's prediction. */
  refreshReport(): void {
    if (this.timer !== undefined) {
      this.sendReport();
    }
  }

  private deleteHiddenTiles(): void {
    clearTimeout(this.removalTimer);
    this.removalTimer = undefined;
    this.hiddenTiles = [];
    this.scheduleReport();
  }

  /** Changes made in one render are sent together. */
  private scheduleReport(): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.sendReport(), 0);
  }

  private listAllocations(): VideoAllocation[] {
    const state = this.channel.getState();
    const tiles = [...this.tiles, ...this.hiddenTiles].filter(
      (tile) => selectParticipant(state, tile.participantId)?.videoOn,
    );
    return listAllocations(tiles, selectReceivedContent(state));
  }

  private sendReport(): void {
    const { socket } = this.channel;
    const { cameras, isScreenPaused } = this.allocation;
    // The server keeps the demand only for as long as one socket lasts.
    const report = JSON.stringify([socket.connectionId, cameras, isScreenPaused]);
    if (report !== this.lastReport) {
      this.lastReport = report;
      socket.sendRequest('media.setVideoDemand', { cameras, isScreenPaused }).catch(() => {
        this.lastReport = undefined;
      });
    }
  }
}
