import { createContext, useContext, type ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { THEME_COLORS, type ThemeColors, type ThemeName } from '@/constants/colors';

interface Theme {
  name: ThemeName;
  isDark: boolean;
  colors: ThemeColors;
}

interface ThemeProviderProps {
  preference: ThemeName | 'system';
  children: ReactNode;
}

const ThemeNameContext = createContext<ThemeName>('light');

export function ThemeProvider({ preference, children }: ThemeProviderProps) {
  const systemThemeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  const name = preference === 'system' ? systemThemeName : preference;
  return <ThemeNameContext value={name}>{children}</ThemeNameContext>;
}

export function useTheme(): Theme {
  const name = useContext(ThemeNameContext);
  return { name, isDark: name !== 'light', colors: THEME_COLORS[name] };
}

/** Returns a `useStyles` hook. `defineStyles` runs once for each theme, on first use. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (colors: ThemeColors) => Styles,
): () => Styles {
  const stylesByTheme = new Map<ThemeName, Styles>();

  function getStyles(name: ThemeName): Styles {
    const styles = stylesByTheme.get(name) ?? StyleSheet.create(defineStyles(THEME_COLORS[name]));
    stylesByTheme.set(name, styles);
    return styles;
  }

  return function useStyles() {
    return getStyles(useContext(ThemeNameContext));
  };
}
