import type { mediaRequestSchemas } from '@xinglin/protocol';
import type { Services } from '../feature';
import type { Connection, RequestHandlers } from '../realtime/Connection';
import { LinkStatusPublisher } from './LinkStatusPublisher';
import { MediaRelay } from './MediaRelay';
import { sanitizePublisherOffer, sanitizeSubscriberAnswer } from './sdp';

/** Returns a getter that creates one value for each connection, on first use. */
function cacheByConnection<Value>(createValue: (connection: Connection) => Value): typeof createValue {
  const values = new WeakMap<Connection, Value>();
  return (connection) => {
    const value = values.get(connection) ?? createValue(connection);
    values.set(connection, value);
    return value;
  };
}

export function createMediaRequests(services: Services): RequestHandlers<keyof typeof mediaRequestSchemas> {
  const getRelay = cacheByConnection((connection) => new MediaRelay(services, connection));
  const getStatusPublisher = cacheByConnection((connection) => new LinkStatusPublisher(services, connection));

  // Transports connect during Pre-join. The media plan, not the access level, decides what flows over them.
  return {
    'media.open': {
      access: 'connected',
      handle: (connection, { offerSdp }) =>
        getRelay(connection).openSession(sanitizePublisherOffer(offerSdp)),
    },
    'media.resume': {
      access: 'connected',
      handle: (connection, { sessionId, offerSdp, screenMid, lastAnswerSdp }) =>
        getRelay(connection).resumeSession(sessionId, {
          offerSdp: offerSdp ? sanitizePublisherOffer(offerSdp) : undefined,
          screenMid,
          lastAnswerSdp: lastAnswerSdp ? sanitizeSubscriberAnswer(lastAnswerSdp) : undefined,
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
      handle(connection, videoDemand) {
        getRelay(connection).setVideoDemand(videoDemand);
        return null;
      },
    },
    'media.requestKeyframes': {
      access: 'connected',
      async handle(connection) {
        await getRelay(connection).requestKeyframes();
        return null;
      },
    },
    'connection.heartbeat': {
      access: 'connected',
      handle(connection, { linkStatus }) {
        getStatusPublisher(connection).updateStatus(linkStatus);
        return null;
      },
    },
  };
}
