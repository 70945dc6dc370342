import { LINK_STATUS_LIFETIME_MS, selectSelf, type LinkStatus } from '@xinglin/protocol';
import type { Services } from '../feature';
import type { Connection } from '../realtime/Connection';
import { publishSignal } from '../realtime/signals';

const HEARTBEAT_TIMEOUT_MS = 5000;
const REPEAT_INTERVAL_MS = LINK_STATUS_LIFETIME_MS / 3;

/** Tells the room about one participant's link. A degraded status is repeated, for those who arrive later. */
export class LinkStatusPublisher {
  private readonly heartbeatTimer = setTimeout(() => this.updateStatus('silent'), HEARTBEAT_TIMEOUT_MS);
  private linkStatus: LinkStatus | undefined;
  private publishedAtMs = 0;

  constructor(
    private readonly services: Services,
    private readonly connection: Connection,
  ) {
    connection.once('disconnect', () => clearTimeout(this.heartbeatTimer));
  }

  updateStatus(linkStatus: LinkStatus): void {
    const { meetingId, participantId, state } = this.connection;
    const self = selectSelf(state);
    const isRepeatDue = linkStatus !== 'good' && Date.now() - this.publishedAtMs >= REPEAT_INTERVAL_MS;
    this.heartbeatTimer.refresh();
    if (self.state !== 'admitted' || (linkStatus === this.linkStatus && !isRepeatDue)) {
      return;
    }
    this.linkStatus = linkStatus;
    this.publishedAtMs = Date.now();
    publishSignal(this.services.database, {
      meetingId,
      roomId: self.roomId,
      name: 'connection.linkStatus',
      payload: { participantId, linkStatus },
    }).catch((error: unknown) => this.services.logger.warn({ error }, 'Publishing a link status failed'));
  }
}
