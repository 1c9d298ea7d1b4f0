import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible';
import { Color, Gap, MAX_FONT_SCALE, Radius, Size } from '../theme';
import { FORM_ROUTE_NAMES } from './stackOptions';

const TAB_ICONS = { DevicesTab: 'hardware-chip', AccountTab: 'person-circle' };
const ICON_SIZE = 24;

export function MainTabBar({ state, descriptors, navigation, isSidebar }) {
  const { t } = useTranslation();
  const isKeyboardVisible = useIsKeyboardVisible();
  const screenName = getFocusedRouteNameFromRoute(state.routes[state.index]);
  if (!isSidebar && (isKeyboardVisible || FORM_ROUTE_NAMES.includes(screenName))) return null;

  function selectTab({ key, name }) {
    // The focused tab's stack returns to its first screen on this event.
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <View role="navigation" style={isSidebar ? styles.sidebar : styles.bottomBar}>
      {isSidebar && (
        <Text isBold style={styles.appName}>
          {t('appName')}
        </Text>
      )}
      <View role="tablist" style={!isSidebar && styles.tabRow}>
        {state.routes.map((route, index) => {
          const isSelected = index === state.index;
          const color = isSelected ? 'accent' : 'secondaryText';
          const icon = TAB_ICONS[route.name] + (isSelected ? '' : '-outline');
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={isSelected}
              onPress={() => selectTab(route)}
              style={styles.tab}
            >
              <Icon name={icon} color={color} size={ICON_SIZE} />
              <Text variant="caption" color={color} maxFontSizeMultiplier={MAX_FONT_SCALE}>
                {descriptors[route.key].options.title}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  sidebar: { minWidth: Size.sidebar, backgroundColor: Color.sidebar },
  bottomBar: {
    marginHorizontal: Gap.large,
    marginTop: Gap.tiny,
    marginBottom: Gap.medium,
    borderRadius: Radius.card,
    backgroundColor: Color.card,
  },
  appName: { marginTop: 28, marginBottom: Gap.large, textAlign: 'center' },
  tabRow: { flexDirection: 'row' },
  tab: { flexGrow: 1, alignItems: 'center', paddingVertical: 10 },
});
