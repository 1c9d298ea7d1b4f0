import { getRandomValues } from 'expo-crypto';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { showError, showToast } from '../components/Toast';
import { getCommandOutcome } from '../helpers/commands';
import { useActions } from './useAppStore';

// randomUUID is missing in a browser on a plain-HTTP address.
const createCommandId = () => createUuid({ random: getRandomValues(new Uint8Array(16)) });

/** Returns a function that sends a command, and shows a toast unless the unit acknowledges it. */
export function useSendCommand(deviceId) {
  const { t } = useTranslation();
  const { sendCommand } = useActions();

  return async (kind, targetPct) => {
    try {
      const result = await sendCommand(deviceId, { id: createCommandId(), kind, targetPct });
      if (!result || result.status === 'acked') return;
      showToast(t(`command.toasts.${getCommandOutcome(result)}`), 'error');
    } catch (error) {
      if (error.code === 'no_connection') showToast(t('command.toasts.unconfirmed'), 'error');
      else showError(error);
    }
  };
}
