import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_PDF_PAGE_COUNT } from '../../constants/export';
import { SIZES, SPACING } from '../../constants/theme';
import { SCOPES } from '../../libs/palette/scopes';
import ChipGroup from '../common/ChipGroup';
import Text from '../common/Text';
import Touchable from '../common/Touchable';

function TextButton({ title, label = title, ...props }) {
  return (
    <Touchable label={label} style={styles.button} {...props}>
      <Text variant="smallHeadline">{title}</Text>
    </Touchable>
  );
}

/** `selection` is the result of usePdfSelection. */
export default function PdfListHeader({ selection }) {
  const { t } = useTranslation();
  const { listedPalettes, selectedPalettes } = selection;
  const isFull = selectedPalettes.length === MAX_PDF_PAGE_COUNT;
  const isAllSelected = listedPalettes.every((palette) => selectedPalettes.includes(palette));
  const selectAllTitle =
    listedPalettes.length > MAX_PDF_PAGE_COUNT
      ? t('export.pdf.selectUpToLimit', { count: MAX_PDF_PAGE_COUNT })
      : t('common.selectAll');
  return (
    <>
      <ChipGroup
        values={[...SCOPES, 'selected']}
        value={selection.scope}
        getTitle={(scope) => t(`export.pdf.scopes.${scope}`)}
        onChange={selection.setScope}
      />
      {listedPalettes.length > 0 && (
        <View style={styles.summary}>
          <Text variant="caption" color="textSecondary" style={styles.count}>
            {t('common.paletteCount', { count: listedPalettes.length })}
          </Text>
          <TextButton
            title={selectAllTitle}
            isDisabled={isFull || isAllSelected}
            onPress={selection.selectListedPalettes}
          />
          <TextButton
            title={t('common.clear')}
            label={t('export.pdf.clearSelection')}
            isDisabled={selectedPalettes.length === 0}
            onPress={selection.clearSelection}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  count: { flexGrow: 1, paddingHorizontal: SPACING.xs },
  button: { justifyContent: 'center', minHeight: SIZES.touchTarget, paddingHorizontal: SPACING.sm }
});
