import { StatusBar } from 'expo-status-bar';
import { HeroUINativeProviderRaw } from 'heroui-native/provider-raw';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useUniwind } from 'uniwind';
import { TEXT_VARIANTS } from './Text';
import { ThemeProvider } from './theme';

const HEROUI_CONFIG = {
  textProps: { maxFontSizeMultiplier: TEXT_VARIANTS.body.maxScale },
  devInfo: { stylingPrinciples: false },
};

/** The providers that the shared components need. None of them depends on the app's services. */
export function UiProvider({ children }: { children: ReactNode }) {
  const { theme } = useUniwind();
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <HeroUINativeProviderRaw config={HEROUI_CONFIG}>
            <StatusBar style={theme === 'dark' ? 'light' : 'dark'} />
            <ThemeProvider>{children}</ThemeProvider>
          </HeroUINativeProviderRaw>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
