/** The one error type of HTTP requests and socket acknowledgements. */
export class ApiError extends Error {
  /**
   * @param {{code: string, message: string, fields?: Record<string, string>}} body
   * @param {{status?: number, retryAfterSeconds?: number}} [httpDetails]
   */
  constructor(body, {status = null, retryAfterSeconds = null} = {}) {
    super(body.message);
    this.name = 'ApiError';
    this.body = body;
    this.code = body.code;
    this.fields = body.fields ?? {};
    this.status = status;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

export function createOfflineError(message) {
  return new ApiError({code: 'offline', message});
}

/** Return whether the server gave no response. It may still have processed the request. */
export function isOfflineError(error) {
  return error?.code === 'offline';
}
