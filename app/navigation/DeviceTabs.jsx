import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DevicePlaceholder } from '../components/DevicePlaceholder';
import { Row, Screen } from '../components/Layout';
import { OnlineStatus } from '../components/OnlineStatus';
import { ScreenHeader } from '../components/ScreenHeader';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { joinDetails } from '../helpers/format';
import { useBreakpoints } from '../hooks/useBreakpoints';
import { usePolledDevice } from '../hooks/usePolledDevice';
import { ControlScreen } from '../screens/ControlScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { ThermoScreen } from '../screens/ThermoScreen';
import { TimersScreen } from '../screens/TimersScreen';
import { Color, Gap, MAX_FONT_SCALE, Size } from '../theme';

const Tab = createBottomTabNavigator();

const TABS = [
  { name: 'Control', TabScreen: ControlScreen },
  { name: 'Thermo', TabScreen: ThermoScreen },
  { name: 'Timers', TabScreen: TimersScreen, maxWidth: Size.form },
  { name: 'Settings', TabScreen: SettingsScreen, maxWidth: Size.form },
];

export function DeviceTabs({ route, navigation }) {
  const { t } = useTranslation();
  const { deviceId } = route.params;
  const { hasTwoPanes, isNarrow } = useBreakpoints();
  const { device, ...polling } = usePolledDevice(deviceId);
  const showDevices = () => navigation.popTo('Devices');
  if (!device) return <DevicePlaceholder {...polling} />;

  return (
    <Screen maxWidth={Size.page}>
      <ScreenHeader
        title={device.name}
        variant={isNarrow ? 'cardTitle' : 'heading'}
        onBack={hasTwoPanes ? undefined : showDevices}
      >
        <OnlineStatus device={device} />
      </ScreenHeader>
      <Tab.Navigator
        tabBar={(props) => <DeviceTabBar {...props} />}
        screenOptions={{ headerShown: false, tabBarPosition: 'top' }}
      >
        {TABS.map(({ name, TabScreen, maxWidth }) => (
          <Tab.Screen
            key={name}
            name={name}
            options={{
              title: joinDetails(t(`device.tabs.${name}`), device.name),
              sceneStyle: { maxWidth },
            }}
          >
            {(props) => <TabScreen key={deviceId} {...props} device={device} />}
          </Tab.Screen>
        ))}
      </Tab.Navigator>
    </Screen>
  );
}

function DeviceTabBar({ state, navigation }) {
  const { t } = useTranslation();
  return (
    <Row role="tablist" gap={0} style={styles.tabBar}>
      {state.routes.map(({ name }, index) => {
        const isSelected = index === state.index;
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={[styles.tab, isSelected && styles.selectedTab]}
          >
            <Text
              isBold={isSelected}
              color={isSelected ? 'text' : 'secondaryText'}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {t(`device.tabs.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  tabBar: { marginHorizontal: Gap.large, borderBottomWidth: 1, borderBottomColor: Color.control },
  tab: {
    flex: 1,
    maxWidth: 110,
    alignItems: 'center',
    borderBottomWidth: 2,
    borderBottomColor: Color.transparent,
  },
  selectedTab: { borderBottomColor: Color.accent },
});
