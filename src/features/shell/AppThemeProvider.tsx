import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router/react-navigation';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { useFormatter } from '@/src/core/formatter';
import { ColorSchemeContext } from '@/src/core/theme/theme';
import { COLORS } from '@/src/core/theme/tokens';
import { usePreferences } from '@/src/stores/preferences';

import { applySystemAppearance } from './applySystemAppearance';

export function AppThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const theme = usePreferences((preferences) => preferences.theme);
  const { language } = useFormatter();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = theme === 'system' ? systemScheme : theme;
  const { background } = COLORS[colorScheme];
  const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;

  useEffect(() => applySystemAppearance({ theme, language }), [theme, language]);
  useEffect(() => void setBackgroundColorAsync(background), [background]);

  return (
    <ColorSchemeContext value={colorScheme}>
      <ThemeProvider value={{ ...baseTheme, colors: { ...baseTheme.colors, background } }}>
        <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
        {children}
      </ThemeProvider>
    </ColorSchemeContext>
  );
}
