import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext, useMemo } from 'react';
import { DETAIL_ROUTES, NAVIGATORS, ROUTES, TAB_ROUTES } from '../constants/routes';
import { useCanvasStore } from './useStores';
import { useWindowLayout } from './useWindowLayout';

// Returns to a screen that is already in the stack, instead of pushing a second copy.
const POP = { pop: true };

function navigateToRoute(navigation, routeName, params) {
  const target = { screen: routeName, params: { ...params }, ...POP };
  if (Object.values(TAB_ROUTES).includes(routeName)) {
    navigation.navigate(NAVIGATORS.main, { screen: NAVIGATORS.tabs, params: target, ...POP }, POP);
  } else if (Object.values(DETAIL_ROUTES).includes(routeName)) {
    navigation.navigate(NAVIGATORS.main, target, POP);
  } else {
    navigation.navigate(routeName, target.params, POP);
  }
}

/** Navigates by route name from any screen, sheet or pane. */
export function useAppNavigation() {
  const navigation = useContext(NavigationContainerRefContext);
  const selectPalette = useCanvasStore((state) => state.selectPalette);
  const { isSplit } = useWindowLayout();

  return useMemo(() => {
    const openScreen = (routeName, params) => navigateToRoute(navigation, routeName, params);
    // In split view the canvas is beside Browse.
    const openCanvas = () => openScreen(isSplit ? ROUTES.browse : ROUTES.palette);
    return {
      openScreen,
      openCanvas,
      goBack: () => navigation.goBack(),
      openPalette(paletteId) {
        selectPalette(paletteId);
        openCanvas();
      }
    };
  }, [navigation, selectPalette, isSplit]);
}
