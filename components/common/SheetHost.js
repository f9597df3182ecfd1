import { PortalProvider } from '@gorhom/portal';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useContainer } from '../../hooks/useContainer';

/** Renders sheets above `children`, which screen readers skip while a sheet is open. */
export default function SheetHost({ children }) {
  const isSheetOpen = useStore(useContainer().openSheetStore, (state) => state.entries.length > 0);
  return (
    <View style={styles.fill}>
      <PortalProvider>
        <View aria-hidden={isSheetOpen} collapsable={false} style={styles.fill}>
          {children}
        </View>
      </PortalProvider>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 }
});
