import {
  DefaultTheme,
  type InitialState,
  NavigationContainer,
  type Theme as NavigationTheme,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type RefObject, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { IconButton } from '../components/IconButton';
import { makeStyles, useTheme } from '../contexts/ThemeContext';
import { BRAND } from '../domain/brand/brand';
import { fonts, type Theme } from '../utils/theme';
import { stackRoutes } from './allRoutes';
import { BackgroundWork } from './BackgroundWork';
import { linking } from './linking';
import { isLinkWaiting } from './linkSource';
import { screensFor } from './screenFor';
import { TabNavigator } from './TabNavigator';
import type { RootParams } from './types';

const Stack = createNativeStackNavigator<RootParams>();
const SCREENS = screensFor(stackRoutes);

const face = (fontFamily: string) => ({ fontFamily, fontWeight: 'normal' as const });

const navigationTheme = ({ colors, isDark }: Theme): NavigationTheme => ({
  dark: isDark,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.info,
    background: colors.page,
    card: colors.surface,
    text: colors.text,
    border: colors.divider,
  },
  fonts: { regular: face(fonts.regular), medium: face(fonts.medium), bold: face(fonts.bold), heavy: face(fonts.bold) },
});

/** `lastState` outlives the navigator, which comes back where it was unless a link has arrived meanwhile. */
export function RootNavigator({ lastState }: { lastState: RefObject<InitialState | undefined> }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const theme = useTheme();
  const container = useNavigationContainerRef();
  const [initialState] = useState(() => (isLinkWaiting() ? undefined : lastState.current));
  const remember = () => void (lastState.current = container.getRootState());
  return (
    <NavigationContainer
      ref={container}
      initialState={initialState}
      onReady={remember}
      onStateChange={remember}
      linking={linking}
      theme={navigationTheme(theme)}
      documentTitle={{ formatter: options => [options?.title, BRAND.name].filter(Boolean).join(' · ') }}
    >
      <Stack.Navigator
        screenOptions={({ navigation }) => ({
          headerTitleStyle: { fontFamily: fonts.bold, fontSize: theme.type.heading.fontSize },
          headerShadowVisible: false,
          headerBackButtonDisplayMode: 'minimal',
          // The web's own back button is too small for a thumb, and speaks only English.
          ...(Platform.OS === 'web' && {
            headerLeft: () => <IconButton icon="arrow-back" label={t('common.back')} onPress={navigation.goBack} style={styles.back} />,
          }),
        })}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} options={{ headerShown: false }} />
        {SCREENS.map(({ name, route, component }) => (
          <Stack.Screen key={name} name={name} component={component} options={{ title: route.title(t), headerShown: route.hasHeader }} />
        ))}
      </Stack.Navigator>
      <BackgroundWork />
    </NavigationContainer>
  );
}

const useStyles = makeStyles(({ spacing }) => ({ back: { marginHorizontal: spacing.xs } }));
