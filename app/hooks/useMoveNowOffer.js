import { isPastThreshold } from '@pushrod/domain/thermostat';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../components/ConfirmationProvider';
import { showToast } from '../components/Toast';
import { getEventParameters } from '../helpers/descriptions';
import { formatTemperature } from '../helpers/format';
import { useDevice, useTempUnit } from './useAppStore';
import { useSendCommand } from './useSendCommand';

/** An event saved with the temperature already past its threshold does not fire: offer its move. */
export function useMoveNowOffer(deviceId) {
  const { t } = useTranslation();
  const device = useDevice(deviceId);
  const tempUnit = useTempUnit();
  const requestConfirmation = useConfirmation();
  const sendCommand = useSendCommand(deviceId);

  return async (event) => {
    const tempC = device?.lastTempC ?? null;
    if (!event.enabled || event.armed || !isPastThreshold(event, tempC)) return;
    const parameters = getEventParameters(event, tempUnit);
    const explanation = t('moveNow.explanation', parameters);
    if (!device.online) return showToast(explanation, 'warning');
    const isConfirmed = await requestConfirmation({
      title: t('moveNow.title', { temperature: formatTemperature(tempC, tempUnit) }),
      message: `${explanation} ${t('moveNow.question', parameters)}`,
      cancelLabel: t('moveNow.cancel'),
      confirmLabel: t('moveNow.confirm'),
      variant: 'primary',
    });
    if (isConfirmed) await sendCommand(event.action, event.targetPct);
  };
}
