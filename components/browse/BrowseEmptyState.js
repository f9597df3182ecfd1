import { useTranslation } from 'react-i18next';
import { ROUTES } from '../../constants/routes';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useBrowseStore } from '../../hooks/useStores';
import EmptyState from '../common/EmptyState';

export default function BrowseEmptyState({ isScopeEmpty }) {
  const { t } = useTranslation();
  const { openScreen } = useAppNavigation();
  const { scope, setScope, clearSearch } = useBrowseStore();
  const actions = {
    mine: () => openScreen(ROUTES.create),
    liked: () => setScope('all'),
    noMatch: clearSearch
  };
  const cause = isScopeEmpty ? scope : 'noMatch';

  return (
    <EmptyState
      title={t(`browse.empty.${cause}.title`)}
      message={t(`browse.empty.${cause}.message`)}
      action={{ title: t(`browse.empty.${cause}.action`), onPress: actions[cause] }}
    />
  );
}
