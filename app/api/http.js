import { ApiError, ERRORS } from '@pushrod/domain/errors';
import axios from 'axios';

const REQUEST_TIMEOUT_MS = 10_000;

/** A response without the API's error body comes from a proxy or a captive portal. */
function convertToApiError(response) {
  const { code = 'no_connection', fields } = response?.data?.error ?? {};
  return new ApiError(code in ERRORS ? code : 'internal_error', fields);
}

/** The one axios instance. `sendRequest` resolves to the body, or rejects with an ApiError. */
export function createHttp({ baseUrl, crashReporter }) {
  const instance = axios.create({
    baseURL: baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    headers: { Accept: 'application/json' },
  });
  let clockOffsetMs = 0;
  let lastErrorCode = null;

  // The server read its clock between startTime and now. Correcting the offset only as far as
  // that interval requires keeps a slow response from skewing it.
  function correctClockOffset(serverTime, startTime) {
    const minOffsetMs = serverTime - Date.now();
    const maxOffsetMs = serverTime - startTime;
    clockOffsetMs = Math.max(minOffsetMs, Math.min(clockOffsetMs, maxOffsetMs));
  }

  // The report is a new Error, because axios's own holds the request's headers and body.
  // Repeats are skipped, or the polls of one outage would displace every other report.
  function reportFailure({ method, url }, { code }) {
    if (code === lastErrorCode || code === 'unauthorized') return;
    lastErrorCode = code;
    crashReporter.recordError(new Error(`${method} ${url} failed with ${code}`));
  }

  async function sendRequest(config) {
    const startTime = Date.now();
    const response = await instance.request(config).catch((error) => error.response);
    const serverTime = Number(response?.headers['x-server-time']);
    if (serverTime) correctClockOffset(serverTime, startTime);
    if (serverTime && response.status < 300) {
      lastErrorCode = null;
      return response.data;
    }
    const error = convertToApiError(response);
    reportFailure(config, error);
    throw error;
  }

  return { sendRequest, getServerTime: () => Date.now() + clockOffsetMs };
}
