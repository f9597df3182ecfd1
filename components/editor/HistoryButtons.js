import { useTranslation } from 'react-i18next';
import IconButton from '../common/IconButton';

/** `history` is the result of useHistory. */
export default function HistoryButtons({ history }) {
  const { t } = useTranslation();
  return (
    <>
      <IconButton
        icon="arrow-undo-outline"
        label={t('common.undo')}
        isDisabled={!history.canUndo}
        onPress={history.undo}
      />
      <IconButton
        icon="arrow-redo-outline"
        label={t('common.redo')}
        isDisabled={!history.canRedo}
        onPress={history.redo}
      />
    </>
  );
}
