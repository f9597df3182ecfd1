import { useTranslation } from 'react-i18next';
import { ROUTES } from '../../constants/routes';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import EmptyState from './EmptyState';
import Screen from './Screen';

/** Replaces a screen whose palette was deleted while it was open. */
export default function MissingPalette({ title }) {
  const { t } = useTranslation();
  const { openScreen } = useAppNavigation();
  return (
    <Screen title={title}>
      <EmptyState
        title={t('common.missingPalette.title')}
        message={t('common.missingPalette.message')}
        action={{
          title: t('common.missingPalette.action'),
          onPress: () => openScreen(ROUTES.browse)
        }}
      />
    </Screen>
  );
}
