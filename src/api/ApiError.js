const CONNECTION_ERROR_CODES = ['network_error', 'timeout', 'invalid_response'];

/** A failed request. `code` is the server's, or one of CONNECTION_ERROR_CODES. */
export default class ApiError extends Error {
  constructor({
    code,
    message,
    status = null,
    details = {},
    mutationId = null,
  }) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.details = details;
    this.mutationId = mutationId;
  }
}

/** Returns whether the request got no answer from our server. */
export function isConnectionError(error) {
  return CONNECTION_ERROR_CODES.includes(error.code);
}

export function createInvalidResponseError(status) {
  return new ApiError({
    code: 'invalid_response',
    message: `The response with status=${status} does not have the API's body`,
    status,
  });
}

/** A captive portal or a proxy can answer with any status, so only our own body is believed. */
export function createResponseError(status, body) {
  const isErrorBody =
    typeof body?.code === 'string' && typeof body.details === 'object';
  return isErrorBody
    ? new ApiError({ ...body, status })
    : createInvalidResponseError(status);
}
