import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '../components/Icon';
import { makeStyles, useTheme } from '../contexts/ThemeContext';
import { useSession } from '../hooks/account/useSession';
import { tabRoutes } from './allRoutes';
import { screensFor } from './screenFor';
import type { TabParams } from './types';

const Tab = createBottomTabNavigator<TabParams>();
const SCREENS = screensFor(tabRoutes);
const BAR_HEIGHT = 60;

const ICONS: Record<keyof TabParams, IconName> = {
  Home: 'home',
  Points: 'stars',
  Scan: 'document-scanner',
  Promos: 'local-offer',
  More: 'menu',
  Staff: 'badge',
};

export function TabNavigator() {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors, type } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const { isStaff } = useSession();
  return (
    <Tab.Navigator
      screenOptions={{
        headerTitleStyle: type.title,
        headerTitleAlign: 'left',
        headerShadowVisible: false,
        tabBarActiveTintColor: colors.info,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarLabelStyle: [type.tag, styles.label],
        tabBarLabelPosition: 'below-icon',
        tabBarAllowFontScaling: false,
        tabBarStyle: { height: BAR_HEIGHT + bottom },
      }}
    >
      {SCREENS.filter(({ route }) => route.needs !== 'staff' || isStaff).map(({ name, route, component }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{
            title: route.title(t),
            tabBarLabel: t(`nav.${name.toLowerCase() as Lowercase<typeof name>}`),
            headerShown: route.hasHeader,
            tabBarIcon: ({ focused }) => (
              <View style={[styles.icon, focused && styles.current]}>
                <Icon name={ICONS[name]} size={22} color={focused ? 'info' : 'textSecondary'} />
              </View>
            ),
          }}
        />
      ))}
    </Tab.Navigator>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  icon: { width: 48, height: 28, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  // Reaches into the item's padding, so that six labels fit at 320 points.
  label: { marginHorizontal: -6, maxWidth: 96 },
  current: { backgroundColor: colors.infoSoft },
}));
