import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Pane from '../components/common/Pane';
import { FULL_SCREEN_ROUTES, ROUTES } from '../constants/routes';
import { useTheme } from '../hooks/useTheme';
import { useWindowLayout } from '../hooks/useWindowLayout';
import PaletteScreen from '../screens/PaletteScreen';
import DetailNavigator from './DetailNavigator';

/** A full-screen route leaves the result unchanged, so the panes do not move beneath it. */
function useIsPaletteTabOnTop() {
  const navigation = useContext(NavigationContainerRefContext);
  const [isOnTop, setIsOnTop] = useState(false);

  useEffect(
    () =>
      navigation.addListener('state', () => {
        const routeName = navigation.getCurrentRoute()?.name;
        if (Object.values(FULL_SCREEN_ROUTES).includes(routeName)) return;
        setIsOnTop(routeName === ROUTES.palette);
      }),
    [navigation]
  );

  return isOnTop;
}

/** On a large window, puts the canvas beside the tabs. The Palette tab expands it to the window. */
export default function SplitView() {
  const { isSplit, fullPane, listPane, canvasPane } = useWindowLayout();
  const { colors } = useTheme();
  const isPaletteTabOnTop = useIsPaletteTabOnTop();
  const hasTwoPanes = isSplit && !isPaletteTabOnTop;
  return (
    <>
      <Pane rect={hasTwoPanes ? listPane : fullPane}>
        <DetailNavigator />
      </Pane>
      {hasTwoPanes && (
        <Pane rect={canvasPane}>
          <PaletteScreen />
          <View style={[styles.divider, { backgroundColor: colors.border }]} />
        </Pane>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  divider: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 1 }
});
