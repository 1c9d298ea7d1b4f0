import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../components/ConfirmationProvider';
import { useUnloadWarning } from './useUnloadWarning';

/** Asks before the user leaves a screen with unsaved input. */
export function useDiscardGuard(hasUnsavedInput) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();

  useUnloadWarning(hasUnsavedInput);
  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    const isConfirmed = await requestConfirmation(t('form.discard', { returnObjects: true }));
    if (isConfirmed) navigation.dispatch(data.action);
  });
}
