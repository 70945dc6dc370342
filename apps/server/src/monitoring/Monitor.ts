import type { RequestHandler } from 'express';
import type { Logger } from 'pino';
import { Gauge, Histogram, Registry } from 'prom-client';

const DURATION_BUCKETS_SECONDS = [0.005, 0.01, 0.025, 0.05, 0.1, 0.25, 1, 5];

export interface MessageOutcome {
  name: string;
  /** `ok`, or the error code. */
  result: string;
  meetingId: string;
  participantId: string;
  durationMs: number;
}

/** Records each HTTP request and socket message in the metrics and the log, without its URL or payload. */
export class Monitor {
  readonly registry = new Registry();

  readonly connectionCount = new Gauge({
    name: 'xinglin_socket_connections',
    help: 'Participants connected to this process',
    registers: [this.registry],
  });

  private readonly requestDuration = new Histogram({
    name: 'xinglin_http_request_duration_seconds',
    help: 'Time from an HTTP request to the end of its response',
    labelNames: ['method', 'route', 'status'],
    buckets: DURATION_BUCKETS_SECONDS,
    registers: [this.registry],
  });

  private readonly messageDuration = new Histogram({
    name: 'xinglin_socket_message_duration_seconds',
    help: 'Time from a socket command or request to its acknowledgement',
    labelNames: ['name', 'result'],
    buckets: DURATION_BUCKETS_SECONDS,
    registers: [this.registry],
  });

  constructor(private readonly logger: Logger) {}

  readonly recordRequest: RequestHandler = (request, response, next) => {
    const { method, ip: address } = request;
    const stopTimer = this.requestDuration.startTimer();
    response.once('close', () => {
      // The route's pattern, because the URL itself may hold a token.
      const route = String((request.route as { path: unknown } | undefined)?.path ?? 'other');
      const labels = { method, route, status: response.statusCode };
      const durationMs = Math.round(stopTimer(labels) * 1000);
      this.logger[route.startsWith('/health/') ? 'debug' : 'info'](
        { ...labels, durationMs, address },
        'HTTP request',
      );
    });
    next();
  };

  recordMessage(outcome: MessageOutcome): void {
    this.messageDuration.observe({ name: outcome.name, result: outcome.result }, outcome.durationMs / 1000);
    this.logger.debug(outcome, 'Socket message');
  }
}
