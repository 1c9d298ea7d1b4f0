import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createStackNavigator } from '@react-navigation/stack';
import { useTranslation } from 'react-i18next';
import { Fill } from '../components/Layout';
import { useBreakpoints } from '../hooks/useBreakpoints';
import { AccountScreen } from '../screens/AccountScreen';
import { DeleteAccountScreen } from '../screens/DeleteAccountScreen';
import { HelpScreen } from '../screens/HelpScreen';
import { DevicesStack } from './DevicesStack';
import { MainTabBar } from './MainTabBar';
import { STACK_OPTIONS } from './stackOptions';

const Tab = createBottomTabNavigator();
const Stack = createStackNavigator();

export function TabNavigator() {
  const { t } = useTranslation();
  const { hasTwoPanes, isLandscapePhone } = useBreakpoints();
  const isSidebar = hasTwoPanes || isLandscapePhone;
  return (
    <Tab.Navigator
      tabBar={(props) => <MainTabBar {...props} isSidebar={isSidebar} />}
      screenLayout={({ children }) => <Fill role="main">{children}</Fill>}
      screenOptions={{ headerShown: false, tabBarPosition: isSidebar ? 'left' : 'bottom' }}
    >
      <Tab.Screen
        name="DevicesTab"
        component={DevicesStack}
        options={{ title: t('devices.title') }}
      />
      <Tab.Screen
        name="AccountTab"
        component={AccountStack}
        options={{ title: t('account.title') }}
      />
    </Tab.Navigator>
  );
}

function AccountStack() {
  const { t } = useTranslation();
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen
        name="Account"
        component={AccountScreen}
        options={{ title: t('account.title') }}
      />
      <Stack.Screen name="Help" component={HelpScreen} options={{ title: t('help.title') }} />
      <Stack.Screen
        name="DeleteAccount"
        component={DeleteAccountScreen}
        options={{ title: t('deleteAccount.title') }}
      />
    </Stack.Navigator>
  );
}
