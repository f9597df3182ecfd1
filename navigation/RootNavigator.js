import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import SheetHost from '../components/common/SheetHost';
import ToastHost from '../components/common/ToastHost';
import { NAVIGATORS, ROUTES } from '../constants/routes';
import { DARK_COLORS, LIGHT_COLORS } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';
import AmbientScreen from '../screens/AmbientScreen';
import CameraScreen from '../screens/CameraScreen';
import EditorScreen from '../screens/EditorScreen';
import LinkRouter from './LinkRouter';
import SplitView from './SplitView';

const Stack = createNativeStackNavigator();
const SCREEN_OPTIONS = { headerShown: false, animation: 'fade', gestureEnabled: false };

function createNavigationTheme(baseTheme, { background }) {
  return { ...baseTheme, colors: { ...baseTheme.colors, background } };
}

const LIGHT_THEME = createNavigationTheme(DefaultTheme, LIGHT_COLORS);
const DARK_THEME = createNavigationTheme(DarkTheme, DARK_COLORS);

export default function RootNavigator() {
  const { isDark } = useTheme();
  const [isReady, setIsReady] = useState(false);
  return (
    <NavigationContainer theme={isDark ? DARK_THEME : LIGHT_THEME} onReady={() => setIsReady(true)}>
      <SheetHost>
        <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
          <Stack.Screen name={NAVIGATORS.main} component={SplitView} />
          <Stack.Screen name={ROUTES.editor} component={EditorScreen} />
          <Stack.Screen
            name={ROUTES.ambient}
            component={AmbientScreen}
            options={{ autoHideHomeIndicator: true }}
          />
          <Stack.Screen name={ROUTES.camera} component={CameraScreen} />
        </Stack.Navigator>
        {isReady && <LinkRouter />}
      </SheetHost>
      <ToastHost />
    </NavigationContainer>
  );
}
