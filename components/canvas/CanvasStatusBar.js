import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { FIXED_COLORS } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { usePane } from '../../hooks/useWindowLayout';
import { getLabelColor } from '../../libs/color/contrast';

/**
 * Gives the status bar the label color of `hex`, the color at the window's top left corner.
 * Pass null when the page background is there. It does nothing in any other pane.
 */
export default function CanvasStatusBar({ hex }) {
  const { colors } = useTheme();
  const pane = usePane();
  const isFocused = useIsFocused();
  if (!isFocused || pane.x > 0 || pane.y > 0) return null;
  const isLabelWhite = getLabelColor(hex ?? colors.background) === FIXED_COLORS.white;
  return <StatusBar animated style={isLabelWhite ? 'light' : 'dark'} />;
}
