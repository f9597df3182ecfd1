import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { computePanes } from '../libs/layout/computePanes';
import { useContainer } from './useContainer';

const WindowLayoutContext = createContext(null);
export const PaneContext = createContext(null);

export function WindowLayoutProvider({ children }) {
  const { services } = useContainer();
  const { width, height } = useSafeAreaFrame();
  const windowInsets = useSafeAreaInsets();
  const [hinge, setHinge] = useState(null);

  useEffect(() => services.hinge.subscribe(setHinge), [services]);

  const windowLayout = useMemo(
    () => ({ ...computePanes({ width, height }, hinge), windowInsets }),
    [width, height, hinge, windowInsets]
  );
  return <WindowLayoutContext value={windowLayout}>{children}</WindowLayoutContext>;
}

/** Returns `{ isSplit, hasHinge, fullPane, listPane, canvasPane, windowInsets }`. */
export function useWindowLayout() {
  return useContext(WindowLayoutContext);
}

/** Returns the `{ x, y, width, height }` of the enclosing Pane, or of the window. */
export function usePane() {
  const { fullPane } = useWindowLayout();
  return useContext(PaneContext) ?? fullPane;
}
