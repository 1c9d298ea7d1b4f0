/** A command goes from `sent` to its final status, and may then still get a late `ackedAt`. */
const getProgress = ({ status, ackedAt }) => Number(status !== 'sent') + Number(Boolean(ackedAt));

/** The commands of both lists, newest first. Of two copies, the more advanced one is kept. */
export function mergeCommands(cachedCommands, receivedCommands) {
  const commandsById = new Map(receivedCommands.map((command) => [command.id, command]));
  for (const command of cachedCommands) {
    const receivedCommand = commandsById.get(command.id);
    if (!receivedCommand || getProgress(command) >= getProgress(receivedCommand)) {
      commandsById.set(command.id, command);
    }
  }
  return [...commandsById.values()].sort(
    (a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt),
  );
}

/** The status, refined to `late` or to the failure reason. */
export function getCommandOutcome({ status, failureReason, ackedAt }) {
  if (status === 'timeout' && ackedAt) return 'late';
  return status === 'failed' ? failureReason : status;
}
