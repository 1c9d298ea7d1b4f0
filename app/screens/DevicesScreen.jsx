import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, RefreshControl } from 'react-native';
import { Button } from '../components/Button';
import { DeviceRow } from '../components/DeviceRow';
import { EmptyState, LoadingState } from '../components/EmptyState';
import { layoutStyles, Screen } from '../components/Layout';
import { ScreenHeader } from '../components/ScreenHeader';
import { useActions, useAppStore, useIsOffline } from '../hooks/useAppStore';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { usePolling } from '../hooks/usePolling';
import { Color } from '../theme';

// Below a longer list, the Add Device button would be outside the viewport.
const MAX_SHORT_LIST_LENGTH = 4;

export function DevicesScreen({ navigation, selectedDeviceId }) {
  const { t } = useTranslation();
  const devices = useAppStore((state) => state.devices);
  const polling = usePolling(useActions().loadDevices);
  const [refreshList, isRefreshing] = useAsyncAction(polling.reloadData);
  const deviceList = Object.values(devices ?? {});
  const isLongList = deviceList.length > MAX_SHORT_LIST_LENGTH;
  const addAction = {
    label: t('addDevice.title'),
    icon: 'add',
    disabled: useIsOffline(),
    onPress: () => navigation.navigate('AddDevice'),
  };

  // Beside the list pane, the stack may hold another device's screens, so this replaces them.
  // The state keeps its key, or the browser's history would lose the Devices entry.
  const openDevice = useCallback(
    (deviceId) => {
      const state = navigation.getState();
      const deviceRoute = { key: deviceId, name: 'Device', params: { deviceId } };
      navigation.reset({ ...state, index: 1, routes: [state.routes[0], deviceRoute] });
    },
    [navigation],
  );

  const emptyState = (
    <EmptyState
      icon="hardware-chip-outline"
      title={t('devices.empty')}
      message={t('devices.emptyHint')}
      action={addAction}
    />
  );

  return (
    <Screen>
      <ScreenHeader title={t('devices.title')} variant="title">
        {isLongList && <Button {...addAction} shape="pill" />}
      </ScreenHeader>
      <FlatList
        data={deviceList}
        extraData={selectedDeviceId}
        renderItem={({ item }) => (
          <DeviceRow device={item} isSelected={item.id === selectedDeviceId} onOpen={openDevice} />
        )}
        contentContainerStyle={layoutStyles.content}
        ListEmptyComponent={devices ? emptyState : <LoadingState {...polling} />}
        ListFooterComponent={
          deviceList.length > 0 && !isLongList ? <Button {...addAction} /> : null
        }
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={refreshList}
            tintColor={Color.accent}
          />
        }
      />
    </Screen>
  );
}
