import type { mediaRequestSchemas } from '@xinglin/protocol';
import type { Services } from '../feature';
import type { Connection, RequestHandlers } from '../realtime/Connection';
import { MediaRelay } from './MediaRelay';
import { sanitizePublisherOffer, sanitizeSubscriberAnswer } from './sdp';

export function createMediaRequests(services: Services): RequestHandlers<keyof typeof mediaRequestSchemas> {
  const relays = new WeakMap<Connection, MediaRelay>();

  function getRelay(connection: Connection): MediaRelay {
    const relay = relays.get(connection) ?? new MediaRelay(services, connection);
    relays.set(connection, relay);
    return relay;
  }

  // Transports connect during Pre-join. The media plan, not the access level, decides what flows over them.
  return {
    'media.open': {
      access: 'connected',
      handle: (connection, { offerSdp }) =>
        getRelay(connection).openSession(sanitizePublisherOffer(offerSdp)),
    },
    'media.resume': {
      access: 'connected',
      handle: (connection, { sessionId, offerSdp, screenMid }) =>
        getRelay(connection).resumeSession(sessionId, {
          offerSdp: offerSdp ? sanitizePublisherOffer(offerSdp) : undefined,
          screenMid,
        }),
    },
    'media.answer': {
      access: 'connected',
      async handle(connection, { sessionId, sdp }) {
        await getRelay(connection).acceptAnswer(sessionId, sanitizeSubscriberAnswer(sdp));
        return null;
      },
    },
    'media.setVideoDemand': {
      access: 'connected',
      handle(connection, { cameras }) {
        getRelay(connection).setVideoDemand(cameras);
        return null;
      },
    },
  };
}
