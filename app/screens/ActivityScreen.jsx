import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { Button } from '../components/Button';
import { ActivityRow } from '../components/control/ActivityRow';
import { LoadingState } from '../components/EmptyState';
import { layoutStyles, Screen } from '../components/Layout';
import { ScreenHeader } from '../components/ScreenHeader';
import { Text } from '../components/Text';
import { useActivityPages } from '../hooks/useActivityPages';
import { useIsOffline } from '../hooks/useAppStore';
import { useServerTime } from '../hooks/useServerTime';

export function ActivityScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { deviceId } = route.params;
  const { recentCommands, commands, hasNextPage, isLoadingPage, loadNextPage } =
    useActivityPages(deviceId);
  const now = useServerTime();
  const emptyState = <Text color="secondaryText">{t('activity.empty')}</Text>;
  const nextPageButton = (
    <Button
      label={t('activity.showOlder')}
      variant="secondary"
      isBusy={isLoadingPage}
      disabled={useIsOffline()}
      onPress={loadNextPage}
    />
  );

  return (
    <Screen>
      <ScreenHeader
        title={t('activity.title')}
        onBack={() => navigation.popTo('Device', { deviceId })}
      />
      <FlatList
        tabIndex={0}
        data={commands}
        extraData={now}
        renderItem={({ item }) => <ActivityRow command={item} now={now} />}
        contentContainerStyle={layoutStyles.content}
        ListEmptyComponent={recentCommands.data ? emptyState : <LoadingState {...recentCommands} />}
        ListFooterComponent={hasNextPage ? nextPageButton : null}
      />
    </Screen>
  );
}
