import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { RADIUS, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import Card from '../common/Card';
import Text from '../common/Text';
import { CodeScene, FilesScene, ImportScene } from './illustrations/exchangeScenes';
import {
  HoldScene,
  SwipeLayoutScene,
  SwipePaletteScene,
  TapScene
} from './illustrations/gestureScenes';
import { GenerateScene, ManualScene, PhotoScene } from './illustrations/makingScenes';
import { QuickActionsScene, SearchScene, WidgetScene } from './illustrations/widgetScenes';

const SCENE_SIZE = { width: 320, height: 140 };
const SCENES = {
  swipePalette: SwipePaletteScene,
  swipeLayout: SwipeLayoutScene,
  tap: TapScene,
  hold: HoldScene,
  generate: GenerateScene,
  photo: PhotoScene,
  manual: ManualScene,
  files: FilesScene,
  code: CodeScene,
  import: ImportScene,
  widget: WidgetScene,
  quickActions: QuickActionsScene,
  search: SearchScene
};

export default function HelpTip({ tip }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const Scene = SCENES[tip];
  return (
    <Card style={styles.card}>
      <View aria-hidden style={[styles.illustration, { backgroundColor: colors.tile }]}>
        <Svg
          width="100%"
          height={SCENE_SIZE.height}
          viewBox={`0 0 ${SCENE_SIZE.width} ${SCENE_SIZE.height}`}
        >
          <Scene />
        </Svg>
      </View>
      <View style={styles.texts}>
        <Text role="heading" variant="headline">
          {t(`guide.tips.${tip}.title`)}
        </Text>
        <Text variant="small" color="textSecondary">
          {t(`guide.tips.${tip}.text`)}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, padding: SPACING.sm },
  illustration: { borderRadius: RADIUS.tile, overflow: 'hidden' },
  texts: { gap: SPACING.xs, padding: SPACING.sm }
});
