import { COMMAND_TIMEOUT_MS } from '@pushrod/domain/limits';
import { commandSchema, commandsQuerySchema, parseInput } from '@pushrod/domain/schemas';
import { createId, formatTime } from './records.js';

/** A fake device's commands, newest first. */
export function createFakeCommands({ deviceId, unit, clock, publishMessage }) {
  const commands = [];
  const findCommand = (commandId) => commands.find(({ id }) => id === commandId);

  function addCommand(fields) {
    const defaults = { failureReason: null, triggerSnapshot: null, deadline: null, ackedAt: null };
    commands.unshift({ deviceId, ...defaults, ...fields });
    return commands[0];
  }

  function endCommand(command, status, failureReason = null) {
    if (command.status !== 'sent') return;
    const ackedAt = status === 'acked' ? formatTime(clock.Date.now()) : null;
    Object.assign(command, { status, failureReason, ackedAt });
    publishMessage({ type: 'command', command });
  }

  function expireCommands() {
    const isExpired = ({ deadline }) => Date.parse(deadline) <= clock.Date.now();
    commands.filter(isExpired).forEach((command) => endCommand(command, 'timeout'));
  }

  return {
    sendCommand(input) {
      const { id = createId(), kind, targetPct } = parseInput(commandSchema, input);
      if (findCommand(id)) return findCommand(id);
      const deadline = clock.Date.now() + COMMAND_TIMEOUT_MS;
      const times = { createdAt: formatTime(clock.Date.now()), deadline: formatTime(deadline) };
      const command = addCommand({
        id,
        kind,
        targetPct,
        status: 'sent',
        triggerType: 'manual',
        ...times,
      });
      if (!unit.hasWifi && kind !== 'stop') endCommand(command, 'failed', 'offline');
      if (unit.hasWifi && !unit.isIgnoringCommands) {
        const { failureReason } = unit.executeCommand({
          ...command,
          sequence: commands.length,
          deadline,
        });
        endCommand(command, failureReason ? 'failed' : 'acked', failureReason);
      }
      return command;
    },

    addAction({ type, at, ...action }) {
      addCommand({
        ...action,
        status: 'acked',
        createdAt: formatTime(at),
        ackedAt: formatTime(at),
      });
    },

    getCommand(commandId) {
      expireCommands();
      return findCommand(commandId);
    },

    listCommands(query) {
      expireCommands();
      const { limit, before } = parseInput(commandsQuerySchema, query);
      const startIndex = commands.indexOf(findCommand(before)) + 1;
      return commands.slice(startIndex, startIndex + limit);
    },
  };
}
