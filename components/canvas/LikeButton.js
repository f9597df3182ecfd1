import { useTranslation } from 'react-i18next';
import { useLike } from '../../hooks/useLike';
import IconButton from '../common/IconButton';

export default function LikeButton({ palette, color }) {
  const { t } = useTranslation();
  const { isLiked, toggleLike } = useLike(palette.id);
  return (
    <IconButton
      icon={isLiked ? 'heart' : 'heart-outline'}
      color={isLiked ? 'accent' : color}
      label={t(isLiked ? 'canvas.unlike' : 'canvas.like', { name: palette.name })}
      onPress={toggleLike}
    />
  );
}
