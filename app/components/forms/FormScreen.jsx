import { createContext } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsOffline } from '../../hooks/useAppStore';
import { Gap } from '../../theme';
import { Button } from '../Button';
import { Column, Screen, ScrollContent } from '../Layout';
import { ScreenHeader } from '../ScreenHeader';

/** What the Enter key does in a text field. */
export const SubmitContext = createContext();

export function FormScreen({ title, onClose, children }) {
  return (
    <Screen>
      <ScreenHeader title={title} backType="close" onBack={onClose} />
      {children}
    </Screen>
  );
}

/** Scrolling fields above `status` and a submit button. `form` comes from useRecordForm. */
export function Form({ form, status, children, ...buttonProps }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  return (
    <FormProvider {...form}>
      <SubmitContext value={isOffline || form.isSubmitting ? undefined : form.submitForm}>
        <ScrollContent>
          <Column gap={Gap.large}>{children}</Column>
        </ScrollContent>
      </SubmitContext>
      <Column gap={Gap.small} style={styles.footer}>
        {status}
        <Button
          label={t('form.save')}
          {...buttonProps}
          isBusy={form.isSubmitting}
          disabled={isOffline}
          onPress={form.submitForm}
        />
      </Column>
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  footer: { marginHorizontal: Gap.large, marginVertical: Gap.medium },
});
