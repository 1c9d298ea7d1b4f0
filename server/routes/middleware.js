import { ApiError } from '@pushrod/domain/errors';
import express from 'express';
import { isTransientError } from '../db/connection.js';

const MAX_BODY_SIZE = '16kb';

export const parseJson = express.json({ limit: MAX_BODY_SIZE });
export const parseForm = express.urlencoded({ limit: MAX_BODY_SIZE });

function convertToApiError(error) {
  if (error instanceof ApiError) return error;
  if (isTransientError(error)) return new ApiError('unavailable');
  // Express and its body parsers set `status` on the errors that the client caused.
  if (error.status === 413) return new ApiError('body_too_large');
  return new ApiError(error.status < 500 ? 'malformed_request' : 'internal_error');
}

export const prefersJson = (request) => request.accepts(['html', 'json']) === 'json';

/** Answers with JSON, or with the HTML of `renderPage(request, error)` where a browser asks for it. */
export const createErrorHandler = (logger, renderPage) => (error, request, response, next) => {
  if (response.headersSent) return next(error);
  const { status, code, message, fields, retryAfterS } = convertToApiError(error);

  // Headers, query strings and bodies hold secrets, so none of them is logged.
  const entry = { method: request.method, path: request.originalUrl.split('?')[0], status, code };
  if (status >= 500) logger.error({ ...entry, err: error }, 'Request failed');
  else logger.info(entry, 'Request refused');

  response.status(status);
  if (retryAfterS) response.set('Retry-After', retryAfterS);
  if (renderPage && !prefersJson(request))
    response.send(renderPage(request, { code, message, fields }));
  else response.json({ error: { code, message, fields } });
};

export function rejectUnknownPath() {
  throw new ApiError('not_found');
}
