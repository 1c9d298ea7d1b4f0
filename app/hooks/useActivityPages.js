import { useState } from 'react';
import { mergeCommands } from '../helpers/commands';
import { RECENT_COMMAND_COUNT } from '../stores/resourceActions';
import { useActions } from './useAppStore';
import { useAsyncAction } from './useAsyncAction';
import { useResource } from './useResource';

const PAGE_SIZE = 50;

/** The device's recent commands, followed by the older pages loaded so far. */
export function useActivityPages(deviceId) {
  const { fetchCommandPage } = useActions();
  const recentCommands = useResource(deviceId, 'commands');
  const [history, setHistory] = useState({ commands: [], isComplete: false });
  const commands = mergeCommands(recentCommands.data ?? [], history.commands);

  const [loadNextPage, isLoadingPage] = useAsyncAction(async () => {
    const page = await fetchCommandPage(deviceId, { limit: PAGE_SIZE, before: commands.at(-1).id });
    setHistory({ commands: [...commands, ...page], isComplete: page.length < PAGE_SIZE });
  });

  const hasNextPage = !history.isComplete && commands.length >= RECENT_COMMAND_COUNT;
  return { recentCommands, commands, hasNextPage, isLoadingPage, loadNextPage };
}
