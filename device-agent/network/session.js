import { PROTOCOL_VERSION } from '@pushrod/domain/protocol';
import { createUploader } from './uploader.js';

const HANDSHAKE_TIMEOUT_MS = 20_000;
const TIME_REQUEST_INTERVAL_MS = 60_000;
const MIN_REPORT_INTERVAL_MS = 50;

/**
 * The unit's side of docs/protocol.md, for one connection. Time synchronization runs on the
 * controller's `clock`; timeouts that concern the network run on the process's own.
 */
export function createSession({
  controller,
  storage,
  clock,
  firmware,
  logger,
  sendMessage,
  disconnect,
}) {
  let config = null;
  let timeRequest = null;
  let timeRequestCount = 0;
  let hasSentHandshake = false;
  let reportTimeout = null;
  let nextReportUptime = 0;

  const uploader = createUploader({ storage, sendBatch });
  const timeRequestInterval = clock.setInterval(requestTime, TIME_REQUEST_INTERVAL_MS);
  const handshakeTimeout = setTimeout(disconnect, HANDSHAKE_TIMEOUT_MS, 'Handshake timed out');

  function sendBatch({ batchId, records }) {
    const { deviceId } = config;
    sendMessage({
      type: 'record_batch',
      deviceId,
      batchId,
      records: records.map(controller.resolveRecord),
    });
  }

  function sendWithState(message) {
    clearTimeout(reportTimeout);
    reportTimeout = null;
    nextReportUptime = performance.now() + MIN_REPORT_INTERVAL_MS;
    sendMessage({ ...message, state: controller.getState() });
  }

  function requestTime() {
    timeRequestCount += 1;
    timeRequest = { id: timeRequestCount, uptime: clock.performance.now() };
    sendMessage({ type: 'time_request', requestId: timeRequest.id });
  }

  function handleTimeResponse({ requestId, serverTime }) {
    if (requestId !== timeRequest?.id) return;
    const roundTripMs = clock.performance.now() - timeRequest.uptime;
    timeRequest = null;
    if (!controller.synchronizeTime({ serverTime, roundTripMs })) return requestTime();
    if (!hasSentHandshake)
      sendMessage({ type: 'handshake', protocolVersion: PROTOCOL_VERSION, firmware });
    hasSentHandshake = true;
  }

  function handleConfig(message) {
    if (config && message.version <= config.version) return;
    clearTimeout(handshakeTimeout);
    config = message;
    controller.applyConfig(config);
    sendWithState({ type: 'state_report' });
    startUpload();
    logger.info({ deviceId: config.deviceId, version: config.version }, 'Stored configuration');
  }

  function handleCommand(command) {
    logger.info({ command }, 'Received command');
    const result = controller.executeCommand(command);
    if (result) sendWithState({ type: 'command_ack', id: command.id, ...result });
    const reason = result ? result.failureReason : 'repeated';
    if (reason) logger.info({ commandId: command.id, reason }, 'Discarded command');
  }

  function startUpload() {
    if (config?.deviceId) uploader.startUpload();
  }

  const handlers = {
    time_response: handleTimeResponse,
    config: handleConfig,
    command: handleCommand,
    record_ack: uploader.handleAck,
  };

  controller.resetCommandSequence();
  requestTime();

  return {
    startUpload,
    handleMessage: (message) => handlers[message.type](message),

    /** Changes that follow one another closely share one report. */
    scheduleStateReport() {
      if (!config) return;
      const delayMs = Math.max(0, nextReportUptime - performance.now());
      reportTimeout ??= setTimeout(sendWithState, delayMs, { type: 'state_report' });
    },

    close() {
      config = null;
      uploader.stopUpload();
      clock.clearInterval(timeRequestInterval);
      clearTimeout(handshakeTimeout);
      clearTimeout(reportTimeout);
    },
  };
}
