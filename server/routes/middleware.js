import { ApiError } from '@pushrod/domain/errors';
import express from 'express';
import { isTransientError } from '../db/connection.js';

const MAX_BODY_SIZE = '16kb';

export const parseJson = express.json({ limit: MAX_BODY_SIZE });
export const parseForm = express.urlencoded({ limit: MAX_BODY_SIZE });

function toApiError(error) {
  if (error instanceof ApiError) return error;
  if (isTransientError(error)) return new ApiError('unavailable');
  // Express and its body parsers set `status` on the errors that the client caused.
  if (error.status === 413) return new ApiError('body_too_large');
  return new ApiError(error.status < 500 ? 'malformed_request' : 'internal_error');
}

/** Sets the response's status and headers for `error`, and returns what the client may see. */
export function prepareErrorResponse(response, error) {
  const { status, code, message, fields, retryAfterS } = toApiError(error);
  if (status >= 500) response.err = error; // pino-http logs it.
  if (retryAfterS) response.set('Retry-After', retryAfterS);
  response.status(status);
  return { code, message, fields };
}

export function sendError(error, request, response, next) {
  if (response.headersSent) return next(error);
  response.json({ error: prepareErrorResponse(response, error) });
}

export function rejectUnknownPath() {
  throw new ApiError('not_found');
}
