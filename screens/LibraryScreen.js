import { useTranslation } from 'react-i18next';
import Screen from '../components/common/Screen';
import PackSection from '../components/library/PackSection';
import { MOODS } from '../constants/palette';
import { findPack, PACKS } from '../libs/palette/catalog';

export default function LibraryScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.tabs.library')}>
      <PackSection title={t('library.starterKit')} packs={MOODS.map(findPack)} />
      <PackSection title={t('library.morePacks')} packs={PACKS.filter((pack) => !pack.isStarter)} />
    </Screen>
  );
}
