import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { ROUTES } from '../constants/routes';
import { useWindowLayout } from '../hooks/useWindowLayout';
import BrowseScreen from '../screens/BrowseScreen';
import CreateScreen from '../screens/CreateScreen';
import GuideScreen from '../screens/GuideScreen';
import LibraryScreen from '../screens/LibraryScreen';
import PaletteScreen from '../screens/PaletteScreen';
import TabBar from './TabBar';

const Tab = createBottomTabNavigator();

const TAB_SCREENS = {
  browse: BrowseScreen,
  palette: PaletteScreen,
  create: CreateScreen,
  library: LibraryScreen,
  guide: GuideScreen
};

export default function TabNavigator() {
  const { t } = useTranslation();
  const { hasHinge } = useWindowLayout();
  // With a hinge the canvas always has its own side, and cannot expand across the hinge.
  const tabKeys = Object.keys(TAB_SCREENS).filter((key) => !hasHinge || key !== 'palette');

  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      {tabKeys.map((key) => (
        <Tab.Screen
          key={key}
          name={ROUTES[key]}
          component={TAB_SCREENS[key]}
          options={{ title: t(`common.tabs.${key}`) }}
        />
      ))}
    </Tab.Navigator>
  );
}
