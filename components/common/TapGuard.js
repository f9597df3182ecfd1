import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 300;

/** Absorbs taps just after the screen gains focus, such as the second tap of a double tap. */
export default function TapGuard() {
  const [isActive, setIsActive] = useState(true);

  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(() => setIsActive(false), DOUBLE_TAP_INTERVAL_MS);
      return () => {
        clearTimeout(timer);
        setIsActive(true);
      };
    }, [])
  );

  return (
    isActive && <View onStartShouldSetResponder={() => true} style={StyleSheet.absoluteFill} />
  );
}
