import { COMMAND_TIMEOUT_MS } from '@pushrod/domain/limits';
import { ignoreError } from '../helpers/errors.js';

const POLL_INTERVAL_MS = 500;
// How long after the deadline the app waits for the server's result before it assumes `timeout`.
const GRACE_PERIOD_MS = 1500;

/** This client's outgoing command, as the server has it if it does, or else the newest one. */
export function selectLatestCommand({ outgoingCommands, resources }, deviceId) {
  const outgoingCommand = outgoingCommands[deviceId];
  const commands = resources[deviceId]?.commands ?? [];
  if (!outgoingCommand) return commands[0];
  return commands.find(({ id }) => id === outgoingCommand.id) ?? outgoingCommand;
}

export function createCommandActions({ store, client, actions, requests }) {
  const receiveCommand = (command) => actions.storeCommands(command.deviceId, [command]);

  const loadCommand = (commandId) =>
    requests.trackRequest(client.getCommand(commandId)).then(receiveCommand, ignoreError);

  const findEndedCommand = (deviceId, commandId) =>
    store
      .getState()
      .resources[deviceId]?.commands?.find(
        ({ id, status }) => id === commandId && status !== 'sent',
      );

  const setOutgoingCommand = (deviceId, command) =>
    store.setState(({ outgoingCommands }) => ({
      outgoingCommands: { ...outgoingCommands, [deviceId]: command },
    }));

  /** Resolves as soon as a push or a poll ends the command, and in time even if neither does. */
  function waitForResult(deviceId, { id, issuedAt }) {
    const remainingMs = Date.parse(issuedAt) + COMMAND_TIMEOUT_MS - client.getServerTime();
    let pollPromise = null;

    // One at a time, or slow polls would fill the browser's connections and delay a Stop.
    function pollCommand() {
      pollPromise ??= loadCommand(id).finally(() => (pollPromise = null));
    }

    return new Promise((resolve) => {
      const intervalId = setInterval(pollCommand, POLL_INTERVAL_MS);
      const unsubscribe = store.subscribe(() => resolveResult(findEndedCommand(deviceId, id)));
      let timeoutId = setTimeout(startGracePeriod, Math.min(remainingMs, COMMAND_TIMEOUT_MS));

      // After a suspension the deadline passes with no poll answered, so this sends a new one.
      function startGracePeriod() {
        loadCommand(id);
        timeoutId = setTimeout(() => resolveResult({ status: 'timeout' }), GRACE_PERIOD_MS);
      }

      function resolveResult(result) {
        if (!result) return;
        clearInterval(intervalId);
        clearTimeout(timeoutId);
        unsubscribe();
        resolve(result);
      }

      resolveResult(findEndedCommand(deviceId, id));
    });
  }

  return {
    receiveCommand,

    /** Resolves to the ended command, or to null if this client has sent a later one. */
    async sendCommand(deviceId, { id, kind, targetPct = null }) {
      const issuedAt = new Date(client.getServerTime()).toISOString();
      const command = { id, kind, targetPct, issuedAt };
      const isLatest = () => store.getState().outgoingCommands[deviceId]?.id === id;
      setOutgoingCommand(deviceId, { ...command, status: 'sent' });
      try {
        receiveCommand(await requests.trackRequest(client.sendCommand(deviceId, command)));
        const result = await waitForResult(deviceId, command);
        // The slider shows the outgoing target until the device has it, so it never jumps back.
        if (result.status === 'acked') await actions.loadDevice(deviceId).catch(ignoreError);
        return isLatest() ? result : null;
      } finally {
        if (isLatest()) setOutgoingCommand(deviceId, undefined);
      }
    },

    fetchCommandPage: (deviceId, page) =>
      requests.trackRequest(client.listCommands(deviceId, page)),
  };
}
