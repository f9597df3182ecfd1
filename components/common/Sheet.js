import { Portal } from '@gorhom/portal';
import { useEffect, useEffectEvent, useId, useState } from 'react';
import { Keyboard } from 'react-native';
import { DURATIONS_MS } from '../../constants/theme';
import { useBackHandler } from '../../hooks/useBackHandler';
import { useContainer } from '../../hooks/useContainer';
import { usePane, useWindowLayout } from '../../hooks/useWindowLayout';
import SheetOverlay from './SheetOverlay';

/**
 * A bottom sheet in the pane that renders it. It is a portal, not a native modal, so toasts stay
 * above it and the share sheet can open from it. Its content unmounts after it closes.
 *
 * Other props: `title`, `subtitle`, `label` (without a title), a fixed `footer`, `hasBackdrop`
 * (false leaves the screen behind it undimmed), `backdropTop` (the screen above it stays
 * interactive) and `onHeightChange(height)`.
 */
export default function Sheet({ isVisible, onClose, ...props }) {
  const sheetId = useId();
  const { openSheetStore } = useContainer();
  const { hasHinge, fullPane, listPane } = useWindowLayout();
  const enclosingPane = usePane();
  const pane = hasHinge && enclosingPane === fullPane ? listPane : enclosingPane;

  // `openCount` keys the content, so a sheet that reopens while closing starts with new state.
  const [{ phase, openCount }, setState] = useState({ phase: 'closed', openCount: 0 });
  if (isVisible && phase !== 'open') setState({ phase: 'open', openCount: openCount + 1 });
  if (!isVisible && phase === 'open') setState({ phase: 'closing', openCount });

  useBackHandler(isVisible, onClose);

  const closeSheet = useEffectEvent(onClose);
  useEffect(() => {
    if (!isVisible) return undefined;
    const unregister = openSheetStore.getState().register({ close: () => closeSheet() });
    Keyboard.dismiss();
    return () => {
      unregister();
      Keyboard.dismiss();
    };
  }, [isVisible, openSheetStore]);

  useEffect(() => {
    if (phase !== 'closing') return undefined;
    const timer = setTimeout(() => setState({ phase: 'closed', openCount }), DURATIONS_MS.sheet);
    return () => clearTimeout(timer);
  }, [phase, openCount]);

  if (phase === 'closed') return null;
  return (
    <Portal>
      <SheetOverlay
        key={`${sheetId}-${openCount}`}
        pane={pane}
        isVisible={isVisible}
        onClose={onClose}
        {...props}
      />
    </Portal>
  );
}
