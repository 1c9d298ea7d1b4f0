import { normalizeIdentifier } from '@pushrod/domain/input';
import { claimSchema } from '@pushrod/domain/schemas';
import { TIME_ZONES } from '@pushrod/domain/timers';
import { getCalendars } from 'expo-localization';
import { useTranslation } from 'react-i18next';
import { formatWithMask } from 'react-native-mask-input';
import { Form, FormScreen } from '../components/forms/FormScreen';
import { TextField } from '../components/forms/TextField';
import { Notice } from '../components/Notice';
import { useActions } from '../hooks/useAppStore';
import { useRecordForm } from '../hooks/useRecordForm';

// The masks accept any character, so that a mistyped one is refused with its cause, not dropped.
function createMaskFormatter(pattern) {
  const mask = [...pattern].map((character) => (character === '#' ? /./ : character));
  return (text) => formatWithMask({ text: normalizeIdentifier(text), mask }).masked;
}

const formatSerial = createMaskFormatter('#### #### ####');
const formatClaimCode = createMaskFormatter('#### ####');

function getPhoneTimeZone() {
  const [{ timeZone }] = getCalendars();
  return TIME_ZONES.includes(timeZone) ? timeZone : undefined;
}

export function AddDeviceScreen({ navigation }) {
  const { t } = useTranslation();
  const closeScreen = () => navigation.popTo('Devices');
  const form = useRecordForm({
    schema: claimSchema,
    values: { serial: '', code: '', name: '' },
    parseValues: (values) => ({ ...values, timeZone: getPhoneTimeZone() }),
    saveRecord: useActions().claimDevice,
    onSaved: closeScreen,
  });

  return (
    <FormScreen title={t('addDevice.title')} onClose={closeScreen}>
      <Form form={form} label={t('addDevice.submit')}>
        <Notice message={t('addDevice.introduction')} />
        <TextField
          name="serial"
          label={t('addDevice.serial')}
          hint={t('addDevice.serialHint')}
          formatText={formatSerial}
          autoCapitalize="characters"
          autoComplete="off"
        />
        <TextField
          name="code"
          label={t('addDevice.code')}
          hint={t('addDevice.codeHint')}
          formatText={formatClaimCode}
          keyboardType="number-pad"
          autoComplete="off"
        />
        <TextField name="name" label={t('addDevice.name')} hint={t('addDevice.nameHint')} />
      </Form>
    </FormScreen>
  );
}
