import { useRef, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import WheelPicker from 'react-native-wheel-color-picker';
import { useTheme } from '../../hooks/useTheme';

const THUMB_SIZE = 28;

/**
 * The library's wheel, with `onChange(hex)` limited to touches. The library also reports a rounded
 * color on layout and on each new `color`, which would change a color that nobody edited.
 */
export default function HueWheel({ hex, onChange }) {
  const { colors } = useTheme();
  // `color` stays at this value during a drag, so that the library does not report it back.
  const [dragStartHex, setDragStartHex] = useState(null);
  // The library reports the first color of a touch before it reports the touch.
  const pendingHexRef = useRef(null);

  function handleColorChange(wheelHex) {
    if (dragStartHex === null) pendingHexRef.current = wheelHex;
    else onChange(wheelHex);
  }

  function handleInteractionStart() {
    setDragStartHex(hex);
    if (pendingHexRef.current !== null) onChange(pendingHexRef.current);
  }

  function handleColorChangeComplete() {
    pendingHexRef.current = null;
    setDragStartHex(null);
  }

  // The library does not report a touch that the system cancels.
  return (
    <View onTouchCancel={handleColorChangeComplete} style={styles.wheel}>
      {' '}
      <WheelPicker
        color={dragStartHex ?? hex}
        thumbSize={THUMB_SIZE}
        swatches={false}
        sliderHidden
        noSnap
        useNativeLayout
        wheelLoadingIndicator={<ActivityIndicator color={colors.textSecondary} />}
        onInteractionStart={handleInteractionStart}
        onColorChange={handleColorChange}
        onColorChangeComplete={handleColorChangeComplete}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  wheel: { flex: 1 }
});
