/**
 * - `offline`: the request reached no server.
 * - `timeout`: no response arrived in time; the server may have received the request.
 * - `refused`: the response had a 4xx or 5xx status.
 * - `invalidResponse`: the response body does not match the contract.
 * - `timetableExpired`: the server did not answer, and the city bundle ends before the requested day.
 */
type ApiErrorKind = 'offline' | 'timeout' | 'refused' | 'invalidResponse' | 'timetableExpired';

interface ApiErrorDetails {
  readonly message: string;
  readonly status?: number;
  readonly code?: string;
  readonly field?: string;
}

const TOO_MANY_REQUESTS_STATUS = 429;
const FIRST_SERVER_ERROR_STATUS = 500;

export class ApiError extends Error {
  readonly kind: ApiErrorKind;
  /** The HTTP status of a `refused` call. */
  readonly status: number | undefined;
  /** The `code` from the error body of a `refused` call. */
  readonly code: string | undefined;
  /** The path of the invalid input field, if the error body of a `refused` call names one. */
  readonly field: string | undefined;
  readonly messageKey: `errors.${ApiErrorKind | 'rateLimited'}`;

  constructor(kind: ApiErrorKind, { message, status, code, field }: ApiErrorDetails) {
    super(message);
    this.name = 'ApiError';
    this.kind = kind;
    this.status = status;
    this.code = code;
    this.field = field;
    this.messageKey = status === TOO_MANY_REQUESTS_STATUS ? 'errors.rateLimited' : `errors.${kind}`;
  }

  /** False if the error is the server's answer to this request, such as `stop_not_found`. */
  get isTransient(): boolean {
    // A response without a `code` comes from a proxy or a captive portal.
    if (this.status === undefined || this.code === undefined) return true;
    return this.status === TOO_MANY_REQUESTS_STATUS || this.status >= FIRST_SERVER_ERROR_STATUS;
  }

  /** The key of the message that says what the rider can do. */
  get adviceKey(): `errors.${'checkConnection' | 'connectToUpdate' | 'tryAgainSoon'}` {
    if (this.kind === 'timetableExpired') return 'errors.connectToUpdate';
    return this.kind === 'offline' ? 'errors.checkConnection' : 'errors.tryAgainSoon';
  }
}
