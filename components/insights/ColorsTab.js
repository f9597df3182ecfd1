import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ROUTES } from '../../constants/routes';
import { SPACING } from '../../constants/theme';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useBrowseStore, useSettingsStore } from '../../hooks/useStores';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';
import LayoutPicker from '../canvas/LayoutPicker';
import Card from '../common/Card';
import ColumnPage from '../common/ColumnPage';
import ListRow from '../common/ListRow';
import Section from '../common/Section';
import Text from '../common/Text';
import ColorSelector from './ColorSelector';
import ColorValuesCard from './ColorValuesCard';
import ShadeRamp from './ShadeRamp';

export default function ColorsTab({ palette, colors, selectedIndex, onSelect }) {
  const { t } = useTranslation();
  const { openScreen } = useAppNavigation();
  const searchAllPalettes = useBrowseStore((state) => state.searchAllPalettes);
  const layout = useSettingsStore((state) => state.defaultLayout);
  const updateSettings = useUpdateSettings();
  const color = colors[selectedIndex];

  function findPalettes() {
    searchAllPalettes(color.hex);
    openScreen(ROUTES.browse);
  }

  return (
    <ColumnPage>
      <View style={styles.values}>
        <ColorSelector colors={colors} selectedIndex={selectedIndex} onSelect={onSelect} />
        <ColorValuesCard color={color} />
        <Text variant="caption" color="textSecondary" style={styles.note}>
          {t('insights.colors.valuesNote')}
        </Text>
      </View>
      <View style={styles.tools}>
        <Section title={t('insights.colors.shades')}>
          <ShadeRamp baseHex={color.hex} />
        </Section>
        <Card isList>
          <ListRow
            icon="sparkles-outline"
            title={t('insights.colors.generate')}
            trailingIcon="chevron-forward"
            onPress={() => openScreen(ROUTES.create, { mode: 'generate', baseColor: color.hex })}
          />
          <ListRow
            icon="search-outline"
            title={t('insights.colors.find')}
            trailingIcon="chevron-forward"
            onPress={findPalettes}
          />
          {palette.photoId && (
            <ListRow
              icon="image-outline"
              title={t('common.openSourcePhoto')}
              trailingIcon="chevron-forward"
              onPress={() => openScreen(ROUTES.create, { mode: 'photo', paletteId: palette.id })}
            />
          )}
        </Card>
        <Section title={t('insights.colors.layout')}>
          <LayoutPicker
            palette={palette}
            layout={layout}
            onChange={(defaultLayout) => updateSettings({ defaultLayout })}
          />
        </Section>
      </View>
    </ColumnPage>
  );
}

const styles = StyleSheet.create({
  values: { gap: SPACING.sm },
  tools: { gap: SPACING.lg },
  note: { paddingHorizontal: SPACING.xs }
});
