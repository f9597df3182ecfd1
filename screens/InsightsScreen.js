import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../components/common/Button';
import IconButton from '../components/common/IconButton';
import MissingPalette from '../components/common/MissingPalette';
import Screen from '../components/common/Screen';
import SegmentedControl from '../components/common/SegmentedControl';
import CheckTab from '../components/insights/CheckTab';
import ColorsTab from '../components/insights/ColorsTab';
import PreviewTab from '../components/insights/PreviewTab';
import { ROUTES } from '../constants/routes';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useCanvasPalette, usePalette } from '../hooks/usePalette';
import { usePaneShape } from '../hooks/usePaneShape';
import { useWindowLayout } from '../hooks/useWindowLayout';
import { listNamedColors } from '../libs/insights/listNamedColors';
import { replaceHexes } from '../libs/insights/replaceHexes';

const TABS = ['colors', 'check', 'preview'];

function PaletteInsights({ palette }) {
  const { t } = useTranslation();
  const { openScreen } = useAppNavigation();
  const { isLandscape } = usePaneShape();
  const [tab, setTab] = useState('colors');
  const [selectedIndex, setSelectedIndex] = useState(0);
  const [shuffleCount, setShuffleCount] = useState(0);
  const colors = useMemo(() => listNamedColors(palette.colors), [palette.colors]);
  const openEditor = (draft) => openScreen(ROUTES.editor, { palette: draft });
  const tabOptions = TABS.map((value) => ({ value, title: t(`insights.tabs.${value}`) }));
  const shuffleButton = {
    icon: 'shuffle',
    label: t('insights.preview.shuffle'),
    onPress: () => setShuffleCount(shuffleCount + 1)
  };
  // In landscape, a footer would leave too little room for the previews.
  const hasFooter = tab === 'preview' && !isLandscape;

  return (
    <Screen
      title={palette.name}
      isScrollable={false}
      headerRight={
        <>
          {tab === 'preview' && isLandscape && (
            <IconButton {...shuffleButton} background="controlBackground" />
          )}
          <IconButton
            icon="create-outline"
            label={t('insights.editPalette')}
            onPress={() => openEditor(palette)}
          />
        </>
      }
      toolbar={
        <SegmentedControl
          label={t('insights.title')}
          options={tabOptions}
          value={tab}
          onChange={setTab}
        />
      }
      footer={
        hasFooter && <Button {...shuffleButton} variant="secondary" title={shuffleButton.label} />
      }
    >
      {tab === 'colors' && (
        <ColorsTab
          palette={palette}
          colors={colors}
          selectedIndex={Math.min(selectedIndex, colors.length - 1)}
          onSelect={setSelectedIndex}
        />
      )}
      {tab === 'check' && (
        <CheckTab colors={colors} onEdit={(hexes) => openEditor(replaceHexes(palette, hexes))} />
      )}
      {tab === 'preview' && (
        <PreviewTab colors={colors} shuffleCount={shuffleCount} hasFooter={hasFooter} />
      )}
    </Screen>
  );
}

export default function InsightsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { isSplit } = useWindowLayout();
  const palette = usePalette(route.params.paletteId);
  const canvasPaletteId = useCanvasPalette().id;

  // In split view the canvas is beside this screen, and the user can page through it.
  useEffect(() => {
    if (isSplit) navigation.setParams({ paletteId: canvasPaletteId });
  }, [isSplit, canvasPaletteId, navigation]);

  if (!palette) return <MissingPalette title={t('insights.title')} />;
  return <PaletteInsights palette={palette} />;
}
