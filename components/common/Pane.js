import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { PaneContext, useWindowLayout } from '../../hooks/useWindowLayout';
import { computePaneInsets } from '../../libs/layout/computePanes';

/**
 * Positions its children at `rect`, one of the panes of useWindowLayout, in a parent that fills
 * the window. The children get the pane's own safe-area insets, and their sheets open inside it.
 */
export default function Pane({ rect, style, children, ...props }) {
  const { fullPane, windowInsets } = useWindowLayout();
  const insets = useMemo(
    () => computePaneInsets(rect, fullPane, windowInsets),
    [rect, fullPane, windowInsets]
  );
  const { x, y, width, height } = rect;
  return (
    <View style={[styles.pane, { left: x, top: y, width, height }, style]} {...props}>
      <PaneContext value={rect}>
        <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
      </PaneContext>
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { position: 'absolute', overflow: 'hidden', pointerEvents: 'box-none' }
});
