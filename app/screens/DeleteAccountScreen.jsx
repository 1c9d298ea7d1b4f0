import { passwordSchema } from '@pushrod/domain/schemas';
import { useTranslation } from 'react-i18next';
import { Form, FormScreen } from '../components/forms/FormScreen';
import { TextField } from '../components/forms/TextField';
import { Notice } from '../components/Notice';
import { useActions } from '../hooks/useAppStore';
import { useRecordForm } from '../hooks/useRecordForm';

export function DeleteAccountScreen({ navigation }) {
  const { t } = useTranslation();
  const form = useRecordForm({
    schema: passwordSchema,
    values: { password: '' },
    saveRecord: useActions().deleteAccount,
  });

  return (
    <FormScreen title={t('deleteAccount.title')} onClose={navigation.goBack}>
      <Form form={form} label={t('deleteAccount.submit')} variant="danger">
        <Notice tone="error" message={t('deleteAccount.warning')} />
        <TextField
          name="password"
          label={t('deleteAccount.password')}
          secureTextEntry
          autoCapitalize="none"
          autoComplete="current-password"
        />
      </Form>
    </FormScreen>
  );
}
