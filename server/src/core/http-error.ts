/** Thrown by a route to answer `statusCode` with `{ code, message }`. */
export class HttpError extends Error {
  readonly statusCode: number;
  readonly code: string;
  readonly headers: Readonly<Record<string, string>>;

  constructor(
    statusCode: number,
    code: string,
    message: string,
    headers: Record<string, string> = {},
  ) {
    super(message);
    this.statusCode = statusCode;
    this.code = code;
    this.headers = headers;
  }
}

/** A 400 in the format of a schema violation, for a rule that a schema cannot check. */
export function createFieldError(fieldPath: string, problem: string): HttpError {
  return new HttpError(400, 'invalid_request', `${fieldPath}: ${problem}`);
}

/** A 413. `limit` includes its unit, as in `1024 bytes`. */
export function createSizeError(limit: string): HttpError {
  return new HttpError(413, 'payload_too_large', `body: exceeds the limit of ${limit}`);
}
