import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ROUTES } from '../../constants/routes';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDeletePalette } from '../../hooks/useDeletePalette';
import { useLike } from '../../hooks/useLike';
import { usePaneShape } from '../../hooks/usePaneShape';
import { listHexes } from '../../libs/color/hex';
import ColorStrip from '../common/ColorStrip';
import ListRow from '../common/ListRow';
import Sheet from '../common/Sheet';

export default function PaletteMenuSheet({ palette, isVisible, onExport, onClose }) {
  const { t } = useTranslation();
  const { openScreen } = useAppNavigation();
  const { isLiked, toggleLike } = useLike(palette.id);
  const { isLandscape } = usePaneShape();
  const deletePalette = useDeletePalette();

  function closeAndRun(action) {
    onClose();
    action();
  }

  const openEditor = () => openScreen(ROUTES.editor, { palette });
  const openPhoto = () => openScreen(ROUTES.create, { mode: 'photo', paletteId: palette.id });

  return (
    <Sheet isVisible={isVisible} title={palette.name} onClose={onClose}>
      {!isLandscape && <ColorStrip hexes={listHexes(palette.colors)} height={56} />}
      <View>
        <ListRow
          icon="create-outline"
          title={t('common.edit')}
          onPress={() => closeAndRun(openEditor)}
        />
        {palette.photoId && (
          <ListRow
            icon="image-outline"
            title={t('common.openSourcePhoto')}
            onPress={() => closeAndRun(openPhoto)}
          />
        )}
        <ListRow
          icon={isLiked ? 'heart-dislike-outline' : 'heart-outline'}
          title={t(isLiked ? 'browse.unlike' : 'browse.like')}
          onPress={() => closeAndRun(toggleLike)}
        />
        <ListRow icon="share-outline" title={t('common.export')} onPress={onExport} />
        {palette.kind !== 'curated' && (
          <ListRow
            icon="trash-outline"
            color="danger"
            title={t('common.delete')}
            onPress={() => closeAndRun(() => deletePalette(palette))}
          />
        )}
      </View>
    </Sheet>
  );
}
