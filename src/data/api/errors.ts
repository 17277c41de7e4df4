import type { Schemas } from './types';

/** The server answered with its error envelope. `message` is written for the user. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: string;
  readonly fields: Record<string, string>;

  constructor(status: number, body: Schemas['ErrorResponse']) {
    super(body.message);
    this.status = status;
    this.code = body.code;
    this.fields = body.fields ?? {};
  }
}

/** No answer came from the server. The request may still have been carried out. */
export class NetworkError extends Error {}

/** Returns whether the same request can never succeed on a retry. */
export function isPermanentRefusal(error: unknown): error is ApiError {
  return error instanceof ApiError && error.status < 500 && ![401, 408, 429].includes(error.status);
}

/** An error response without the envelope comes from a proxy or a captive portal, not from the server. */
export function parseErrorResponse(status: number, bodyText: string): ApiError | NetworkError {
  try {
    const body = JSON.parse(bodyText);
    if (typeof body.code === 'string' && typeof body.message === 'string') {
      return new ApiError(status, body);
    }
  } catch {
    // Handled below, like JSON of another shape.
  }
  return new NetworkError(`HTTP status ${status} without the error envelope`);
}
