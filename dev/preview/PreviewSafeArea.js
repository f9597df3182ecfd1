import { useWindowDimensions } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

const INSETS = {
  portraitPhone: { top: 47, right: 0, bottom: 34, left: 0 },
  landscapePhone: { top: 0, right: 47, bottom: 21, left: 47 },
  smallPhone: { top: 20, right: 0, bottom: 0, left: 0 },
  tablet: { top: 24, right: 0, bottom: 20, left: 0 }
};

function getDeviceInsets({ width, height }) {
  if (Math.min(width, height) >= 560) return INSETS.tablet;
  if (Math.max(width, height) < 750) return INSETS.smallPhone;
  return width > height ? INSETS.landscapePhone : INSETS.portraitPhone;
}

/** Supplies the window's frame, and the safe-area insets of a device of that size. */
export default function PreviewSafeArea({ children }) {
  const { width, height } = useWindowDimensions();
  return (
    <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
      <SafeAreaInsetsContext value={getDeviceInsets({ width, height })}>
        {children}
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
