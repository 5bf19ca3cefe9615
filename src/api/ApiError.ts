/** The `status` of a request that received no response. */
const NO_RESPONSE_STATUS = 0;

interface ErrorBody {
  code: string;
  message: string;
  fieldErrors?: Record<string, string> | null;
}

/** The only error type that HTTP requests, uploads and socket requests reject with. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: string;
  readonly fieldErrors: Record<string, string>;

  constructor(status: number, body: ErrorBody) {
    super(body.message);
    this.name = 'ApiError';
    this.status = status;
    this.code = body.code;
    this.fieldErrors = body.fieldErrors ?? {};
  }

  /** A reverse proxy can answer in place of the server, so `body` may have any shape. */
  static fromResponse(status: number, body: unknown): ApiError {
    if (typeof body === 'object' && body !== null && 'code' in body) {
      return new ApiError(status, body as ErrorBody);
    }
    const code = status === 413 ? 'payload_too_large' : 'internal_error';
    return new ApiError(status, { code, message: `HTTP ${status} without an error body` });
  }

  static fromNetworkFailure(message: string): ApiError {
    return new ApiError(NO_RESPONSE_STATUS, { code: 'network_error', message });
  }

  /** Whether the same request can succeed later. */
  get isTransient(): boolean {
    return [NO_RESPONSE_STATUS, 408, 429].includes(this.status) || this.status >= 500;
  }
}
