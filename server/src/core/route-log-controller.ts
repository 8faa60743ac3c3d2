import { type FastifyReply, type FastifyRequest, LogController } from 'fastify';

function getLogLevel(statusCode: number): 'error' | 'info' | 'debug' {
  if (statusCode >= 500) return 'error';
  return statusCode >= 400 ? 'info' : 'debug';
}

/** Logs route patterns only: URLs, queries and bodies hold riders' positions and taxi ids. */
export class RouteLogController extends LogController {
  constructor() {
    super({ disableRequestLogging: true });
  }

  override requestCompleted(_error: unknown, request: FastifyRequest, reply: FastifyReply): void {
    const { statusCode } = reply;
    request.log[getLogLevel(statusCode)](
      {
        method: request.method,
        route: request.routeOptions.url,
        statusCode,
        durationMs: Math.round(reply.elapsedTime),
      },
      'request completed',
    );
  }

  override headersAlreadySent(_error: unknown, request: FastifyRequest): void {
    request.log.warn({ route: request.routeOptions.url }, 'headers were already sent');
  }

  override replyAlreadySent(_error: unknown, request: FastifyRequest): void {
    request.log.warn({ route: request.routeOptions.url }, 'reply was already sent');
  }
}
