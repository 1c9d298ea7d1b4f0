import { TEMPERATURE_UNITS } from '@pushrod/domain/limits';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button';
import { Card, Column, Screen, ScrollContent } from '../components/Layout';
import { Notice } from '../components/Notice';
import { ScreenHeader } from '../components/ScreenHeader';
import { SegmentedControl } from '../components/SegmentedControl';
import { Text } from '../components/Text';
import { useActions, useAppStore, useClient, useIsOffline } from '../hooks/useAppStore';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { usePolling } from '../hooks/usePolling';
import { Gap } from '../theme';

export function AccountScreen({ navigation }) {
  const { t } = useTranslation();
  const actions = useActions();
  const user = useAppStore((state) => state.user);
  const isOffline = useIsOffline();
  const address = new URL(useClient().signInUrl).origin;
  const [saveTempUnit, isSaving] = useAsyncAction(actions.saveTempUnit);
  const [signOut, isSigningOut] = useAsyncAction(actions.signOut);
  usePolling(actions.loadUser);

  return (
    <Screen>
      <ScreenHeader title={t('account.title')} variant="title" />
      <ScrollContent>
        <Card>
          <Column gap={Gap.tiny}>
            <Text variant="caption">{t('account.email')}</Text>
            <Text variant="cardTitle">{user.email}</Text>
          </Column>
        </Card>
        <Column gap={Gap.tiny}>
          <Text variant="caption">{t('account.tempUnit')}</Text>
          <SegmentedControl
            label={t('account.tempUnit')}
            options={TEMPERATURE_UNITS}
            getOptionLabel={(tempUnit) => t('units.degrees', { tempUnit })}
            value={user.tempUnit}
            disabled={isOffline || isSaving}
            onChange={saveTempUnit}
          />
        </Column>
        <Notice icon="globe-outline" message={t('account.browserNote', { address })} />
        <Button
          label={t('help.title')}
          icon="help-circle-outline"
          variant="secondary"
          onPress={() => navigation.navigate('Help')}
        />
        <Button
          label={t('account.signOut')}
          icon="log-out-outline"
          variant="secondary"
          isBusy={isSigningOut}
          onPress={signOut}
        />
        <Button
          label={t('deleteAccount.title')}
          icon="trash-outline"
          variant="destructive"
          disabled={isOffline}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ScrollContent>
    </Screen>
  );
}
