import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme';
import { usePaneShape } from '../../hooks/usePaneShape';
import { useTheme } from '../../hooks/useTheme';
import Button from '../common/Button';
import IconButton from '../common/IconButton';
import Text from '../common/Text';
import CountStepper from './CountStepper';

/** On a short portrait pane the stepper joins the buttons, which leaves more height for the photo. */
export default function PhotoControls({
  sampleCount,
  onAddSample,
  onRemoveSample,
  onOpenLibrary,
  onOpenCamera,
  onSave
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isShort, isLandscape } = usePaneShape();
  const isCompact = isShort && !isLandscape;
  const sourceButtonProps = {
    background: 'controlBackground',
    style: !isCompact && styles.sourceButton
  };

  const stepper = (
    <CountStepper
      count={sampleCount}
      onIncrease={onAddSample}
      onDecrease={onRemoveSample}
      style={isCompact ? { backgroundColor: colors.surface } : styles.regularStepper}
    />
  );
  return (
    <>
      {!isCompact && (
        <View style={[styles.countRow, { backgroundColor: colors.surface }]}>
          <Text variant="label" style={styles.countTitle}>
            {t('photo.count.title')}
          </Text>
          {stepper}
        </View>
      )}
      <View style={styles.actions}>
        <IconButton
          icon="images-outline"
          label={t('photo.chooseFromLibrary')}
          onPress={onOpenLibrary}
          {...sourceButtonProps}
        />
        <IconButton
          icon="camera-outline"
          label={t('photo.openCamera')}
          onPress={onOpenCamera}
          {...sourceButtonProps}
        />
        {isCompact && stepper}
        <Button
          title={t('common.save')}
          isCompact={isCompact}
          onPress={onSave}
          style={styles.save}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  countRow: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.xs,
    paddingLeft: SPACING.lg,
    borderRadius: RADIUS.strip
  },
  countTitle: { flex: 1 },
  regularStepper: { gap: SPACING.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  sourceButton: { width: 64 },
  save: { flexGrow: 1, paddingHorizontal: SPACING.sm }
});
