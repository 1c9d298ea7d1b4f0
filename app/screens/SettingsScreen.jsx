import { settingsSchema } from '@pushrod/domain/schemas';
import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DeleteButton } from '../components/DeleteButton';
import { PendingSyncBadge } from '../components/DeviceNotices';
import { LoadingState } from '../components/EmptyState';
import { Form } from '../components/forms/FormScreen';
import { NumberField, TextField } from '../components/forms/TextField';
import { TimeZoneField } from '../components/forms/TimeZoneField';
import { ToggleField } from '../components/forms/ToggleField';
import { Divider } from '../components/Layout';
import { Notice } from '../components/Notice';
import { Text } from '../components/Text';
import { showToast } from '../components/Toast';
import { getLimitParameters } from '../helpers/fields';
import { joinDetails } from '../helpers/format';
import { formatSettingsValues, parseSettingsValues } from '../helpers/formValues';
import { useActions, useTempUnit } from '../hooks/useAppStore';
import { useRecordForm } from '../hooks/useRecordForm';
import { useResource } from '../hooks/useResource';

export function SettingsScreen({ device }) {
  const { data: settings, ...polling } = useResource(device.id, 'settings');
  if (!settings) return <LoadingState {...polling} />;
  return <SettingsForm device={device} settings={settings} />;
}

function SettingsForm({ device, settings }) {
  const { t } = useTranslation();
  const { saveSettings } = useActions();
  const parseValues = (values) => parseSettingsValues(values, settings);
  const form = useRecordForm({
    schema: settingsSchema,
    values: formatSettingsValues(settings, useTempUnit()),
    parseValues,
    saveRecord: (record) => saveSettings(device.id, record),
    onSaved: () => showToast(t('settings.saved'), 'success'),
  });
  const { tempUnit, maxRunS, strokeTimeS } = parseValues(useWatch({ control: form.control }));

  const getFieldProps = (name) => ({
    name,
    label: t(`settings.labels.${name}`),
    hint: t(`settings.hints.${name}`, getLimitParameters(name, tempUnit)),
  });

  return (
    <Form form={form} status={<PendingSyncBadge record={settings} />}>
      <TextField {...getFieldProps('name')} />
      <TimeZoneField {...getFieldProps('timeZone')} />
      <NumberField {...getFieldProps('strokeTimeS')} suffix={t('units.secondsSign')} />
      <NumberField {...getFieldProps('maxRunS')} suffix={t('units.secondsSign')} />
      {maxRunS < strokeTimeS && <Notice tone="warning" message={t('settings.shortRunLimit')} />}
      <ToggleField {...getFieldProps('invert')} />
      <NumberField {...getFieldProps('tempOffsetC')} suffix={t('units.degrees', { tempUnit })} />
      <Divider />
      <Text selectable variant="caption">
        {joinDetails(
          t('settings.serial', device),
          device.firmware && t('settings.firmware', device),
        )}
      </Text>
      <RemoveDeviceButton device={device} />
    </Form>
  );
}

function RemoveDeviceButton({ device }) {
  const { t } = useTranslation();
  const stackNavigation = useNavigation().getParent();
  const { removeDevice } = useActions();
  const message = t('settings.removeMessage');
  const dialog = {
    title: t('settings.removeTitle', device),
    message: device.online ? message : `${message}\n\n${t('settings.removeOffline')}`,
    confirmLabel: t('settings.removeConfirm'),
  };

  async function removeAndClose() {
    await removeDevice(device);
    stackNavigation.popTo('Devices');
  }

  return <DeleteButton label={t('settings.remove')} dialog={dialog} onDelete={removeAndClose} />;
}
