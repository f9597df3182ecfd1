import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import PaletteList from '../components/browse/PaletteList';
import Card from '../components/common/Card';
import FanIllustration from '../components/common/FanIllustration';
import ListRow from '../components/common/ListRow';
import Screen from '../components/common/Screen';
import PackSwitch from '../components/library/PackSwitch';
import { PACK_COVERS } from '../constants/covers';
import { SPACING } from '../constants/theme';
import { useMarkPackViewed } from '../hooks/useMarkPackViewed';
import { findPack } from '../libs/palette/catalog';

export default function PackScreen({ route }) {
  const { t } = useTranslation();
  const pack = findPack(route.params.packId);
  useMarkPackViewed(pack.id);

  const visibilityCard = (
    <Card isList style={styles.card}>
      <ListRow
        title={t('library.showInBrowse')}
        subtitle={t('common.paletteCount', { count: pack.palettes.length })}
        leading={<FanIllustration hexes={PACK_COVERS[pack.id]} size={36} />}
        trailing={<PackSwitch pack={pack} />}
      />
    </Card>
  );
  return (
    <Screen title={pack.name} toolbar={visibilityCard} isScrollable={false}>
      <PaletteList palettes={pack.palettes} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: SPACING.sm, paddingHorizontal: SPACING.lg }
});
