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

/** A 400 error whose response body also names the invalid input field. */
export class InvalidFieldError extends HttpError {
  /** The dot-separated path of the field, such as `stopIds.1`. */
  readonly field: string;
  readonly reason: string | undefined;

  constructor(field: string, message: string, reason?: string) {
    super(400, 'invalid_request', message);
    this.field = field;
    this.reason = reason;
  }
}

/** Creates an error in the format of a schema violation, for a rule that a schema cannot check. */
export function createFieldError(fieldPath: string, problem: string): HttpError {
  return new InvalidFieldError(fieldPath, `${fieldPath}: ${problem}`);
}

/** Creates a 413 error. `limit` includes its unit, as in `1024 bytes`. */
export function createSizeError(limit: string): HttpError {
  return new HttpError(413, 'payload_too_large', `body: exceeds the limit of ${limit}`);
}

/** Creates the 409 error for an update of a record that has changed since `version`. */
export function createVersionConflictError(version: number): HttpError {
  return new HttpError(
    409,
    'version_conflict',
    `version: the record has changed since version ${version}; read it and edit again`,
  );
}
