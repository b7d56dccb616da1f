import { Lexend_400Regular } from '@expo-google-fonts/lexend/400Regular';
import { Lexend_600SemiBold } from '@expo-google-fonts/lexend/600SemiBold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { SceneFrameProvider } from './src/components/SceneFrameProvider';
import { ServicesContext, useServices, type Services } from './src/context/ServicesContext';
import { useIsStoreLoaded } from './src/context/storeHooks';
import { StoreProvider } from './src/context/StoreContext';
import { i18n } from './src/i18n';
import { AppNavigator } from './src/navigation/AppNavigator';
import { PlayLimitProvider } from './src/playLimit/PlayLimitContext';
import { COLOURS } from './src/ui/tokens';

void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: Services }): ReactNode {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <I18nextProvider i18n={i18n}>
          <ServicesContext value={services}>
            <StoreProvider repository={services.repository}>
              <PlayLimitProvider>
                <SceneFrameProvider>
                  <StartupGate>
                    <AppNavigator />
                  </StartupGate>
                </SceneFrameProvider>
              </PlayLimitProvider>
            </StoreProvider>
          </ServicesContext>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** Keeps the splash screen until the fonts, the audio mode and the stored data are ready. */
function StartupGate({ children }: { children: ReactNode }): ReactNode {
  const { audioEngine } = useServices();
  const isStoreLoaded = useIsStoreLoaded();
  const [areFontsLoaded, fontError] = useFonts({ Lexend_400Regular, Lexend_600SemiBold });
  const [isAudioPrepared, setIsAudioPrepared] = useState(false);
  const isReady = isStoreLoaded && isAudioPrepared && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void audioEngine.prepare().then(() => setIsAudioPrepared(true));
  }, [audioEngine]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return isReady && children;
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: COLOURS.page } });
