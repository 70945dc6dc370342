import type { MeetingSocket } from '../../connection/MeetingSocket';
import type { Unsubscribe } from '../../ValueStore';
import type { VisibleTile } from './MediaTransport';
import { buildVideoDemand } from './simulcast';

/** Tells the server which cameras are on screen. Changes made in one render are sent together. */
export class VideoDemandReporter {
  private readonly tiles = new Set<VisibleTile>();
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly socket: MeetingSocket) {}

  registerTile(tile: VisibleTile): Unsubscribe {
    this.tiles.add(tile);
    this.scheduleReport();
    return () => {
      this.tiles.delete(tile);
      this.scheduleReport();
    };
  }

  /** The server keeps the demand only for as long as one socket lasts. */
  repeatReport(): void {
    if (this.timer !== undefined) {
      this.sendReport();
    }
  }

  private scheduleReport(): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.sendReport(), 0);
  }

  private sendReport(): void {
    // A report that is lost with the socket is repeated after the reconnect.
    this.socket
      .sendRequest('media.setVideoDemand', { cameras: buildVideoDemand([...this.tiles]) })
      .catch(() => undefined);
  }
}
