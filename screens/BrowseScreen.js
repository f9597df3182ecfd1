import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import BrowseEmptyState from '../components/browse/BrowseEmptyState';
import FilterBar from '../components/browse/FilterBar';
import PaletteList from '../components/browse/PaletteList';
import Screen from '../components/common/Screen';
import SearchField from '../components/common/SearchField';
import Text from '../components/common/Text';
import { SPACING } from '../constants/theme';
import { useBrowseResults } from '../hooks/useBrowseResults';
import { useBrowseStore } from '../hooks/useStores';

export default function BrowseScreen() {
  const { t } = useTranslation();
  const search = useBrowseStore();
  const { palettes, isScopeEmpty } = useBrowseResults();

  return (
    <Screen
      title={t('common.tabs.browse')}
      isScrollable={false}
      headerRight={
        <Text aria-live="polite" variant="caption" color="textSecondary" style={styles.count}>
          {t('common.paletteCount', { count: palettes.length })}
        </Text>
      }
      toolbar={
        <SearchField
          placeholder={t('browse.search')}
          value={search.query}
          onChangeText={search.setQuery}
        />
      }
    >
      <FilterBar />
      <PaletteList
        palettes={palettes}
        scrollResetKey={search}
        emptyState={<BrowseEmptyState isScopeEmpty={isScopeEmpty} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  count: { paddingTop: SPACING.md, paddingRight: SPACING.xs }
});
