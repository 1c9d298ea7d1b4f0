import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ConfirmationProvider } from '../components/ConfirmationProvider';
import { LoadingState } from '../components/EmptyState';
import { OfflineBanner } from '../components/OfflineBanner';
import { joinDetails } from '../helpers/format';
import { useActions, useAppStore } from '../hooks/useAppStore';
import { useConnection } from '../hooks/useConnection';
import { SignInScreen } from '../screens/SignInScreen';
import { Color } from '../theme';
import { linking } from './linking';
import { TabNavigator } from './TabNavigator';

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: Color.background, primary: Color.accent },
};

export function RootNavigator() {
  const sessionStatus = useAppStore((state) => state.sessionStatus);
  if (sessionStatus === 'restoring') return null;
  return sessionStatus === 'signedIn' ? <SignedInNavigator /> : <SignInScreen />;
}

function SignedInNavigator() {
  const { t } = useTranslation();
  const { refreshVisibleData } = useActions();
  const hasUser = useAppStore((state) => state.user !== null);
  useConnection();

  if (!hasUser) return <LoadingState reloadData={refreshVisibleData} />;
  return (
    <ConfirmationProvider>
      <OfflineBanner />
      <NavigationContainer
        theme={NAVIGATION_THEME}
        linking={linking}
        documentTitle={{ formatter: (options) => joinDetails(options?.title, t('appName')) }}
      >
        <TabNavigator />
      </NavigationContainer>
    </ConfirmationProvider>
  );
}
