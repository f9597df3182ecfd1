import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ROUTES } from '../../constants/routes';
import { SIZES, SPACING } from '../../constants/theme';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import BarTitle from '../common/BarTitle';
import FloatingBar from '../common/FloatingBar';
import Icon from '../common/Icon';
import IconButton from '../common/IconButton';
import Touchable from '../common/Touchable';
import ExportSheet from '../export/ExportSheet';
import LikeButton from './LikeButton';

export default function PaletteBar({ palette }) {
  const { t } = useTranslation();
  const { openScreen } = useAppNavigation();
  // An id and not a flag, so the sheet closes when a sync deletes its palette.
  const [exportedId, setExportedId] = useState(null);

  return (
    <FloatingBar edge="top">
      <Touchable
        label={t('canvas.openInsights', { name: palette.name })}
        onPress={() => openScreen(ROUTES.insights, { paletteId: palette.id })}
        style={styles.nameButton}
      >
        <BarTitle>{palette.name}</BarTitle>
        <Icon name="chevron-down" size={15} color="textSecondary" />
      </Touchable>
      <LikeButton palette={palette} />
      <IconButton
        icon="share-outline"
        label={t('common.export')}
        onPress={() => setExportedId(palette.id)}
      />
      <IconButton
        icon="play-outline"
        label={t('canvas.startAmbient')}
        onPress={() => openScreen(ROUTES.ambient)}
      />
      <ExportSheet
        palette={palette}
        isVisible={exportedId === palette.id}
        onClose={() => setExportedId(null)}
      />
    </FloatingBar>
  );
}

const styles = StyleSheet.create({
  nameButton: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: SIZES.touchTarget,
    paddingLeft: 14
  }
});
