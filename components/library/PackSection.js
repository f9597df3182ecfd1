import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PACK_COVERS } from '../../constants/covers';
import { ROUTES } from '../../constants/routes';
import { SPACING } from '../../constants/theme';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { usePackState } from '../../hooks/usePackState';
import Badge from '../common/Badge';
import Card from '../common/Card';
import FanIllustration from '../common/FanIllustration';
import ListRow from '../common/ListRow';
import Section from '../common/Section';
import PackSwitch from './PackSwitch';

function PackRow({ pack }) {
  const { t } = useTranslation();
  const { openScreen } = useAppNavigation();
  const { isNew } = usePackState(pack.id);
  return (
    <View style={styles.row}>
      <ListRow
        title={pack.name}
        label={t(isNew ? 'library.newPack' : 'library.pack', { name: pack.name })}
        subtitle={t('common.paletteCount', { count: pack.palettes.length })}
        leading={<FanIllustration hexes={PACK_COVERS[pack.id]} size={40} />}
        badge={isNew && <Badge title={t('library.new')} />}
        onPress={() => openScreen(ROUTES.pack, { packId: pack.id })}
        style={styles.link}
      />
      <PackSwitch pack={pack} />
    </View>
  );
}

export default function PackSection({ title, packs }) {
  return (
    <Section title={title}>
      <Card isList>
        {packs.map((pack) => (
          <PackRow key={pack.id} pack={pack} />
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xs
  },
  link: { flex: 1, gap: SPACING.lg, minHeight: 66 }
});
