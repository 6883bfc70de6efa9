import { createContext, useContext, useEffect, type ReactNode } from 'react';
import { Appearance, Platform, StyleSheet, useColorScheme } from 'react-native';
import { useStore } from 'zustand';
import { preferences } from '../services/preferences';
import { darkTheme, lightTheme, type Theme } from '../utils/theme';

const ThemeContext = createContext(lightTheme);

export function ThemeProvider({ children }: { children: ReactNode }) {
  const mode = useStore(preferences, state => state.themeMode);
  const system = useColorScheme();
  const isDark = (mode === 'system' ? system : mode) === 'dark';
  // For what the system draws: date pickers, the photo picker, the keyboard and the navigation bar.
  useEffect(() => {
    if (Platform.OS !== 'web') Appearance.setColorScheme(mode === 'system' ? 'unspecified' : mode);
  }, [mode]);
  return <ThemeContext value={isDark ? darkTheme : lightTheme}>{children}</ThemeContext>;
}

export const useTheme = () => useContext(ThemeContext);

/** Makes a hook that returns the styles for the current theme, built once per theme. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(build: (theme: Theme) => Styles): () => Styles {
  const built = new Map<Theme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    const styles = built.get(theme) ?? StyleSheet.create(build(theme));
    built.set(theme, styles);
    return styles;
  };
}
