import { useRef } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import Text from '../common/Text';
import Touchable from '../common/Touchable';

/** `children` is the thumbnail. `onPress` receives the tile's view, to anchor the share sheet. */
export default function ExportTile({ title, isBusy, isDisabled, onPress, children }) {
  const { colors } = useTheme();
  const viewRef = useRef(null);
  return (
    <Touchable
      ref={viewRef}
      label={title}
      aria-busy={isBusy}
      isDisabled={isDisabled}
      onPress={() => onPress(viewRef.current)}
      style={[styles.tile, { backgroundColor: colors.tile }]}
    >
      <View aria-hidden style={styles.thumbnail}>
        <View style={[styles.thumbnail, isBusy && styles.dimmed]}>{children}</View>
        {isBusy && <ActivityIndicator color={colors.text} style={StyleSheet.absoluteFill} />}
      </View>
      <View style={styles.titleBox}>
        <Text variant="smallLabel" style={styles.title}>
          {title}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    gap: SPACING.sm,
    paddingHorizontal: 2,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.strip
  },
  thumbnail: { alignItems: 'center', alignSelf: 'stretch' },
  dimmed: { opacity: 0.2 },
  titleBox: { flexGrow: 1, justifyContent: 'center' },
  title: { textAlign: 'center' }
});
