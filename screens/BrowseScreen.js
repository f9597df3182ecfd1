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
import { usePaneShape } from '../hooks/usePaneShape';
import { useBrowseStore } from '../hooks/useStores';

export default function BrowseScreen() {
  const { t } = useTranslation();
  const search = useBrowseStore();
  const { palettes, isScopeEmpty, prefetchSearchKeys } = useBrowseResults();
  const { isLandscape } = usePaneShape();

  const searchField = (
    <SearchField
      placeholder={t('browse.search')}
      value={search.query}
      onChangeText={search.setQuery}
      onFocus={prefetchSearchKeys}
      style={isLandscape && styles.headerField}
    />
  );
  const headerRight = (
    <>
      <Text
        accessibilityLiveRegion="polite"
        variant="caption"
        color="textSecondary"
        style={!isLandscape && styles.count}
      >
        {t('common.paletteCount', { count: palettes.length })}
      </Text>
      {isLandscape && searchField}
    </>
  );

  return (
    <Screen
      title={t('common.tabs.browse')}
      headerRight={headerRight}
      toolbar={!isLandscape && searchField}
      isScrollable={false}
    >
      <FilterBar onSheetOpen={prefetchSearchKeys} />
      <PaletteList
        palettes={palettes}
        scrollResetKey={search}
        emptyState={<BrowseEmptyState isScopeEmpty={isScopeEmpty} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  headerField: { flex: 1.6, marginLeft: SPACING.lg },
  count: { paddingTop: SPACING.md, paddingRight: SPACING.xs }
});
