import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../../constants/theme';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsTabScreen } from '../../hooks/useTabBarInset';
import IconButton from './IconButton';
import Text from './Text';

/** A tab screen gets a large title; a screen above the tabs gets a back button. */
export default function ScreenHeader({ title, headerRight, onBack, style }) {
  const { t } = useTranslation();
  const { goBack } = useAppNavigation();
  const isTabScreen = useIsTabScreen();
  return (
    <View style={[styles.header, style]}>
      {!isTabScreen && (
        <IconButton
          icon="chevron-back"
          size={26}
          label={t('common.back')}
          onPress={onBack ?? goBack}
          style={styles.backButton}
        />
      )}
      <Text
        role="heading"
        variant={isTabScreen ? 'largeTitle' : 'title'}
        numberOfLines={2}
        maxFontSizeMultiplier={1.5}
        style={styles.title}
      >
        {title}
      </Text>
      {headerRight}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SIZES.touchTarget,
    marginBottom: SPACING.sm
  },
  backButton: { marginLeft: -SPACING.sm },
  title: { flex: 1, paddingHorizontal: SPACING.xs }
});
