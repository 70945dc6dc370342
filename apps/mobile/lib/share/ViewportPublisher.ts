import type { PageReference, Viewport } from '@xinglin/protocol';
import type { MeetingSocket } from '../connection/MeetingSocket';

export const VIEWPORT_INTERVAL_MS = 100;
const SETTLE_DELAY_MS = 200;

/** Sends the presenter's viewport of one page: at intervals while it moves, and for storage once it rests. */
export class ViewportPublisher {
  private unsavedViewport: Viewport | null = null;
  private lastSentAtMs = 0;
  private settleTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly socket: Pick<MeetingSocket, 'sendCommand' | 'sendRequest'>,
    private readonly page: PageReference,
  ) {}

  publishViewport(viewport: Viewport): void {
    this.unsavedViewport = viewport;
    clearTimeout(this.settleTimer);
    this.settleTimer = setTimeout(this.saveViewport, SETTLE_DELAY_MS);
    if (Date.now() - this.lastSentAtMs >= VIEWPORT_INTERVAL_MS) {
      this.lastSentAtMs = Date.now();
      // The next viewport supersedes a lost one.
      this.socket.sendRequest('share.moveViewport', { ...this.page, viewport }).catch(() => undefined);
    }
  }

  /** A viewport that could not be saved is kept for the next call. */
  saveViewport = (): void => {
    const viewport = this.unsavedViewport;
    this.unsavedViewport = null;
    clearTimeout(this.settleTimer);
    if (viewport) {
      const { settleTimer } = this;
      this.socket.sendCommand('share.setViewport', { ...this.page, viewport }).catch(() => {
        const isLatest = this.settleTimer === settleTimer;
        this.unsavedViewport = isLatest ? viewport : this.unsavedViewport;
      });
    }
  };
}
