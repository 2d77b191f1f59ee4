import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { hide } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { vars } from 'nativewind';
import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { useAppearance, useColors } from '@/context/appearance';

/** Publishes the palette to class names and navigators, and hides the splash after its first layout. */
export function ThemedRoot({ children }: PropsWithChildren): ReactElement {
  const isDark = useAppearance().colorScheme === 'dark';
  const colors = useColors();
  const colorVariables = useMemo(
    () =>
      vars(
        Object.fromEntries(
          Object.entries(colors).map(([name, color]) => [`--color-${name}`, color]),
        ),
      ),
    [colors],
  );
  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [isDark, colors]);

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <View className="flex-1 bg-background" style={colorVariables} onLayout={hide}>
          <StatusBar style={isDark ? 'light' : 'dark'} />
          <ThemeProvider value={navigationTheme}>{children}</ThemeProvider>
        </View>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
