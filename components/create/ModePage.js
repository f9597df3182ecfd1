import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

/** Mounts a mode when it first becomes active, and then keeps it mounted, with its draft. */
export default function ModePage({ isActive, children }) {
  const [isMounted, setIsMounted] = useState(isActive);
  if (isActive && !isMounted) setIsMounted(true);
  return (
    <View
      aria-hidden={!isActive}
      collapsable={false}
      style={isActive ? styles.active : styles.inactive}
    >
      {isMounted && children}
    </View>
  );
}

const styles = StyleSheet.create({
  active: { flex: 1 },
  // Under `display: 'none'` iOS has no native views, so gesture handlers could not attach.
  inactive: { position: 'absolute', inset: 0, zIndex: -1, opacity: 0, pointerEvents: 'none' }
});
