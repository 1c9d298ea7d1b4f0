import { createContext, useCallback, useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Gap, Size } from '../theme';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { Card, layoutStyles, Row } from './Layout';
import { Heading, Text } from './Text';

const ConfirmationContext = createContext(null);

/**
 * Returns a function that takes `{title, message, confirmLabel, cancelLabel?, variant?}`, shows
 * the dialog, and resolves to whether the user confirmed.
 */
export const useConfirmation = () => useContext(ConfirmationContext);

export function ConfirmationProvider({ children }) {
  const { t } = useTranslation();
  const [dialog, setDialog] = useState({ isVisible: false });

  const requestConfirmation = useCallback(
    (options) => new Promise((resolve) => setDialog({ ...options, resolve, isVisible: true })),
    [],
  );

  function closeDialog(isConfirmed) {
    setDialog({ ...dialog, isVisible: false });
    dialog.resolve(isConfirmed);
  }

  return (
    <ConfirmationContext value={requestConfirmation}>
      {children}
      <Dialog
        label={dialog.title}
        isVisible={dialog.isVisible}
        onDismiss={() => closeDialog(false)}
      >
        <Card style={styles.dialog}>
          <Heading variant="heading">{dialog.title}</Heading>
          <ScrollView>
            <Text color="secondaryText">{dialog.message}</Text>
          </ScrollView>
          <Row style={layoutStyles.spread}>
            <Button
              label={dialog.cancelLabel ?? t('common.cancel')}
              variant="secondary"
              style={styles.button}
              onPress={() => closeDialog(false)}
            />
            <Button
              label={dialog.confirmLabel}
              variant={dialog.variant ?? 'danger'}
              style={styles.button}
              onPress={() => closeDialog(true)}
            />
          </Row>
        </Card>
      </Dialog>
    </ConfirmationContext>
  );
}

const styles = StyleSheet.create({
  dialog: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: Size.dialog,
    maxHeight: '100%',
    gap: Gap.large,
    padding: Gap.section,
  },
  button: { flexGrow: 1, minWidth: '45%' },
});
