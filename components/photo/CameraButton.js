import { StyleSheet } from 'react-native';
import { DARK_COLORS, SIZES } from '../../constants/theme';
import IconButton from '../common/IconButton';

/** An icon button for the camera page, which is dark in both themes. */
export default function CameraButton(props) {
  return <IconButton color={DARK_COLORS.text} style={styles.button} {...props} />;
}

const styles = StyleSheet.create({
  button: {
    width: SIZES.button,
    height: SIZES.button,
    backgroundColor: DARK_COLORS.controlBackground
  }
});
