import { useTranslation } from 'react-i18next';
import EmptyState from '../common/EmptyState';
import Sheet from '../common/Sheet';

/** `library` is the result of usePhotoLibrary. */
export default function LibraryDeniedSheet({ library }) {
  const { t } = useTranslation();
  const title = t('photo.libraryDenied.title');
  return (
    <Sheet isVisible={library.isDenied} label={title} onClose={library.dismissDenial}>
      <EmptyState
        title={title}
        message={t('photo.libraryDenied.message')}
        action={{
          icon: 'images-outline',
          title: t('photo.chooseFromLibrary'),
          onPress: library.pickPhoto
        }}
      />
    </Sheet>
  );
}
