import { createContext } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsOffline } from '../../hooks/useAppStore';
import { useBreakpoints } from '../../hooks/useBreakpoints';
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
  const { isLandscapePhone } = useBreakpoints();
  const footer = (
    <Column gap={Gap.small} style={!isLandscapePhone && styles.fixedFooter}>
      {status}
      <Button
        label={t('form.save')}
        {...buttonProps}
        isBusy={form.isSubmitting}
        disabled={isOffline}
        onPress={form.submitForm}
      />
    </Column>
  );

  return (
    <FormProvider {...form}>
      <SubmitContext value={isOffline || form.isSubmitting ? undefined : form.submitForm}>
        <ScrollContent>
          <Column gap={Gap.large}>{children}</Column>
          {/* In landscape, a fixed footer and the keyboard would cover every field. */}
          {isLandscapePhone && footer}
        </ScrollContent>
      </SubmitContext>
      {!isLandscapePhone && footer}
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  fixedFooter: { marginHorizontal: Gap.large, marginVertical: Gap.medium },
});
