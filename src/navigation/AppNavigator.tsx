import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler } from 'react-native';
import { useAmbientLoop } from '../audio/useAmbientLoop';
import { ScreenErrorBoundary } from '../components/ScreenErrorBoundary';
import type { GameId } from '../games/gameIds';
import { AboutScreen } from '../screens/About/AboutScreen';
import { BedtimeScreen } from '../screens/Bedtime/BedtimeScreen';
import { ChildPickerScreen } from '../screens/ChildPicker/ChildPickerScreen';
import { ForestMapScreen } from '../screens/ForestMap/ForestMapScreen';
import { ShownLeavesProvider } from '../screens/ForestMap/ShownLeavesContext';
import { GameScreen } from '../screens/Game/GameScreen';
import { GameGuideScreen } from '../screens/GameGuide/GameGuideScreen';
import { LaunchScreen } from '../screens/Launch/LaunchScreen';
import { ParentalGateScreen } from '../screens/ParentalGate/ParentalGateScreen';
import { ParentAreaScreen } from '../screens/ParentArea/ParentAreaScreen';
import { ParentGuideScreen } from '../screens/ParentGuide/ParentGuideScreen';
import { ProfileEditorScreen } from '../screens/ProfileEditor/ProfileEditorScreen';
import { ProfileProgressScreen } from '../screens/ProfileProgress/ProfileProgressScreen';
import { LastGameContext } from './LastGameContext';
import { PARENT_ROUTES, type RouteName, type RouteParams } from './routes';
import { NAVIGATION_THEME, SCREEN_OPTIONS } from './screenOptions';
import { useAppLifecycle } from './useAppLifecycle';
import { useHomeRoute } from './useHomeRoute';

const Stack = createStackNavigator<RouteParams>();

function renderScreenLayout({ children }: { children: ReactNode }): React.JSX.Element {
  return <ScreenErrorBoundary>{children}</ScreenErrorBoundary>;
}

/** `getComponent` defers the evaluation of a screen's modules until it opens. */
export function AppNavigator(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigationContainerRef<RouteParams>();
  const [initialRoute] = useState(useHomeRoute());
  const [routeName, setRouteName] = useState<RouteName>(initialRoute.name);
  const [lastGameId, setLastGameId] = useState<GameId | null>(null);

  useAppLifecycle(navigation);
  useAmbientLoop(routeName);

  // Android's back action never leaves the app. A screen's own handler, added later, runs first.
  useEffect(() => {
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => !navigation.canGoBack(),
    );
    return () => subscription.remove();
  }, [navigation]);

  const handleStateChange = (): void => {
    const route = navigation.getCurrentRoute();
    if (route) setRouteName(route.name);
    if (route?.name === 'Game') setLastGameId(route.params.gameId);
  };

  return (
    <LastGameContext value={lastGameId}>
      <StatusBar style="dark" hidden={!PARENT_ROUTES.includes(routeName)} />
      <ShownLeavesProvider>
        <NavigationContainer
          ref={navigation}
          theme={NAVIGATION_THEME}
          documentTitle={{ formatter: () => t('common.appName') }}
          onStateChange={handleStateChange}
        >
          <Stack.Navigator
            initialRouteName={initialRoute.name}
            screenOptions={SCREEN_OPTIONS}
            screenLayout={renderScreenLayout}
          >
            <Stack.Screen name="Launch" getComponent={() => LaunchScreen} />
            <Stack.Screen name="ChildPicker" getComponent={() => ChildPickerScreen} />
            <Stack.Screen name="ForestMap" getComponent={() => ForestMapScreen} />
            <Stack.Screen name="Game" getComponent={() => GameScreen} />
            <Stack.Screen name="Bedtime" getComponent={() => BedtimeScreen} />
            <Stack.Screen name="ParentalGate" getComponent={() => ParentalGateScreen} />
            <Stack.Screen name="ParentArea" getComponent={() => ParentAreaScreen} />
            <Stack.Screen name="ProfileEditor" getComponent={() => ProfileEditorScreen} />
            <Stack.Screen name="ProfileProgress" getComponent={() => ProfileProgressScreen} />
            <Stack.Screen name="ParentGuide" getComponent={() => ParentGuideScreen} />
            <Stack.Screen name="GameGuide" getComponent={() => GameGuideScreen} />
            <Stack.Screen name="About" getComponent={() => AboutScreen} />
          </Stack.Navigator>
        </NavigationContainer>
      </ShownLeavesProvider>
    </LastGameContext>
  );
}
