import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import LayoutPicker from '../components/canvas/LayoutPicker';
import ChipGroup from '../components/common/ChipGroup';
import ColumnPage from '../components/common/ColumnPage';
import Screen from '../components/common/Screen';
import Section from '../components/common/Section';
import SegmentedControl from '../components/common/SegmentedControl';
import AddWidgetSection from '../components/widget/AddWidgetSection';
import WidgetBackdrop from '../components/widget/WidgetBackdrop';
import WidgetPreview from '../components/widget/WidgetPreview';
import { ROUTES } from '../constants/routes';
import { SPACING } from '../constants/theme';
import { WIDGET_SIZES } from '../constants/widget';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { usePalette } from '../hooks/usePalette';
import { useUpdateSettings } from '../hooks/useUpdateSettings';
import { useWidgetPreview } from '../hooks/useWidgetPreview';
import { PACKS } from '../libs/palette/catalog';

export default function WidgetsScreen() {
  const { t } = useTranslation();
  const { openPalette, openScreen } = useAppNavigation();
  const updateSettings = useUpdateSettings();
  const { settings, sources, palette, shapes, showNextPalette } = useWidgetPreview();
  const thumbnailPalette = usePalette(palette?.id) ?? PACKS[0].palettes[0];

  const sizeOptions = Object.keys(WIDGET_SIZES).map((value) => ({
    value,
    title: t(`widget.sizes.${value}`)
  }));
  const updateDefaults = (changes) =>
    updateSettings(({ widgetDefaults }) => ({ widgetDefaults: { ...widgetDefaults, ...changes } }));

  return (
    <Screen title={t('widget.title')} isScrollable={false}>
      <ColumnPage>
        <View style={styles.column}>
          <SegmentedControl
            label={t('widget.size')}
            options={sizeOptions}
            value={settings.size}
            onChange={(size) => updateDefaults({ size })}
          />
          <WidgetBackdrop size={settings.size}>
            <WidgetPreview
              size={settings.size}
              palette={palette}
              shapes={shapes}
              onOpen={() => (palette ? openPalette(palette.id) : openScreen(ROUTES.browse))}
              onNext={showNextPalette}
            />
          </WidgetBackdrop>
        </View>
        <View style={styles.column}>
          <Section title={t('widget.layout')}>
            <LayoutPicker
              palette={thumbnailPalette}
              layout={settings.layout}
              onChange={(layout) => updateDefaults({ layout })}
            />
          </Section>
          <Section title={t('widget.source')} footnote={t('widget.defaultsNote')}>
            <ChipGroup
              values={sources.map((source) => source.id)}
              getTitle={(id) => sources.find((source) => source.id === id).name}
              value={settings.sourceId}
              onChange={(sourceId) => updateDefaults({ sourceId })}
            />
          </Section>
          <AddWidgetSection size={settings.size} />
        </View>
      </ColumnPage>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { gap: SPACING.lg }
});
