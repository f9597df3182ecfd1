import { useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, TextInput, View } from 'react-native';
import { FONTS, RADIUS, SIZES, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import Text from './Text';

/**
 * `leading` and `trailing` are elements inside the field. `style` applies to the whole group,
 * `fieldStyle` to the filled box and `inputStyle` to the text. Other props go to the TextInput.
 */
export default function TextField({
  label,
  isLabelVisible = true,
  error,
  leading,
  trailing,
  style,
  fieldStyle,
  inputStyle,
  onFocus,
  ...props
}) {
  const { colors, isDark } = useTheme();
  const inputRef = useRef(null);

  useEffect(() => {
    if (error) AccessibilityInfo.announceForAccessibility(error);
  }, [error]);

  function handleFocus(event) {
    // iOS ignores selectTextOnFocus for a tap and for autoFocus.
    if (props.selectTextOnFocus && Platform.OS === 'ios') {
      inputRef.current.setSelection(0, props.value.length);
    }
    onFocus?.(event);
  }

  const colorStyle = {
    backgroundColor: colors.controlBackground,
    borderColor: error ? colors.danger : colors.controlBackground
  };
  return (
    <View style={[styles.group, style]}>
      {isLabelVisible && (
        <Text aria-hidden variant="section" color="textSecondary" style={styles.caption}>
          {label}
        </Text>
      )}
      <View style={[styles.field, trailing && styles.fieldWithTrailing, colorStyle, fieldStyle]}>
        {leading}
        <TextInput
          ref={inputRef}
          aria-label={label}
          disableFullscreenUI
          maxFontSizeMultiplier={2}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.accent}
          onFocus={handleFocus}
          style={[styles.input, { color: colors.text }, inputStyle]}
          {...props}
        />
        {trailing}
      </View>
      {Boolean(error) && (
        <Text role="alert" variant="caption" color="danger" style={styles.caption}>
          {error}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 6 },
  caption: { paddingHorizontal: SPACING.xs },
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.button,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.tile
  },
  fieldWithTrailing: { paddingRight: 0 },
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    padding: 0,
    fontFamily: FONTS.regular,
    fontSize: 16
  }
});
