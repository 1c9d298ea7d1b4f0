import { createStackNavigator } from '@react-navigation/stack';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../components/EmptyState';
import { Fill, layoutStyles } from '../components/Layout';
import { useAppStore } from '../hooks/useAppStore';
import { useBreakpoints } from '../hooks/useBreakpoints';
import { ActivityScreen } from '../screens/ActivityScreen';
import { AddDeviceScreen } from '../screens/AddDeviceScreen';
import { DevicesScreen } from '../screens/DevicesScreen';
import { EventFormScreen } from '../screens/EventFormScreen';
import { TimerFormScreen } from '../screens/TimerFormScreen';
import { Color, Size } from '../theme';
import { DeviceTabs } from './DeviceTabs';
import { STACK_OPTIONS } from './stackOptions';

const Stack = createStackNavigator();

// The back swipe would start on a slider's thumb at 0%.
const RULE_FORM_OPTIONS = { gestureEnabled: false };

function useHasListPane() {
  const hasDevices = useAppStore(({ devices }) => Object.keys(devices ?? {}).length > 0);
  return useBreakpoints().hasTwoPanes && hasDevices;
}

export function DevicesStack() {
  const { t } = useTranslation();
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS} layout={(props) => <PaneLayout {...props} />}>
      <Stack.Screen
        name="Devices"
        component={DevicesRoute}
        options={{ title: t('devices.title') }}
      />
      <Stack.Screen
        name="AddDevice"
        component={AddDeviceScreen}
        options={{ title: t('addDevice.title') }}
      />
      <Stack.Screen name="Device" component={DeviceTabs} />
      <Stack.Screen
        name="Activity"
        component={ActivityScreen}
        options={{ title: t('activity.title') }}
      />
      <Stack.Group screenOptions={RULE_FORM_OPTIONS}>
        <Stack.Screen
          name="EventForm"
          component={EventFormScreen}
          options={{ title: t('events.pageTitle') }}
        />
        <Stack.Screen
          name="TimerForm"
          component={TimerFormScreen}
          options={{ title: t('timers.pageTitle') }}
        />
      </Stack.Group>
    </Stack.Navigator>
  );
}

/** On a wide screen, keeps the device list beside the stack. */
function PaneLayout({ state, navigation, children }) {
  const { hasTwoColumns } = useBreakpoints();
  const width = hasTwoColumns ? Size.listPane : Size.narrowListPane;
  const selectedDeviceId = state.routes[state.index].params?.deviceId;
  return (
    <Fill style={layoutStyles.row}>
      {useHasListPane() && (
        <View style={[styles.listPane, { width }]}>
          <DevicesScreen navigation={navigation} selectedDeviceId={selectedDeviceId} />
        </View>
      )}
      <Fill style={styles.detailPane}>{children}</Fill>
    </Fill>
  );
}

function DevicesRoute({ navigation }) {
  const { t } = useTranslation();
  if (!useHasListPane()) return <DevicesScreen navigation={navigation} />;
  return (
    <EmptyState
      icon="hardware-chip-outline"
      title={t('devices.choose')}
      message={t('devices.chooseHint')}
    />
  );
}

const styles = StyleSheet.create({
  listPane: { borderRightWidth: 1, borderRightColor: Color.card },
  detailPane: { overflow: 'hidden' },
});
