import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useFilterOptions } from '../../hooks/useFilterOptions';
import { usePagePadding } from '../../hooks/usePagePadding';
import { useBrowseStore } from '../../hooks/useStores';
import { useTheme } from '../../hooks/useTheme';
import { SCOPES } from '../../libs/palette/scopes';
import Chip from '../common/Chip';
import FilterSheet from './FilterSheet';

function Divider() {
  const { colors } = useTheme();
  return <View style={[styles.divider, { backgroundColor: colors.switchTrack }]} />;
}

/** Active filters come first, so that they are always in view; then the scopes and other filters. */
export default function FilterBar({ onSheetOpen }) {
  const { t } = useTranslation();
  const pagePadding = usePagePadding();
  const scrollRef = useRef(null);
  const { scope, filters, setScope, setFilter } = useBrowseStore();
  const optionsByKey = useFilterOptions();
  const [sheet, setSheet] = useState({ key: 'mood', isVisible: false });
  const closeSheet = () => setSheet({ ...sheet, isVisible: false });
  const activeKeys = Object.keys(filters).filter((key) => filters[key] !== null);
  const inactiveKeys = Object.keys(filters).filter((key) => filters[key] === null);

  function openSheet(key) {
    setSheet({ key, isVisible: true });
    onSheetOpen();
  }

  function selectOption(value) {
    setFilter(sheet.key, value);
    closeSheet();
    scrollRef.current.scrollTo({ x: 0 });
  }

  return (
    <View>
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.chips, pagePadding]}
      >
        {activeKeys.map((key) => {
          const { title, swatch } = optionsByKey[key].find(({ value }) => value === filters[key]);
          return (
            <Chip
              key={key}
              isSelected
              title={title}
              swatch={swatch}
              label={t('browse.removeFilter', { title })}
              trailingIcon="close"
              onPress={() => setFilter(key, null)}
            />
          );
        })}
        {activeKeys.length > 0 && <Divider />}
        {SCOPES.map((option) => (
          <Chip
            key={option}
            title={t(`browse.scopes.${option}`)}
            isSelected={option === scope}
            onPress={() => setScope(option)}
          />
        ))}
        {inactiveKeys.length > 0 && <Divider />}
        {inactiveKeys.map((key) => (
          <Chip
            key={key}
            title={t(`browse.filters.${key}.chip`)}
            trailingIcon="chevron-down"
            onPress={() => openSheet(key)}
          />
        ))}
      </ScrollView>
      <FilterSheet
        isVisible={sheet.isVisible}
        title={t(`browse.filters.${sheet.key}.title`)}
        options={optionsByKey[sheet.key]}
        onSelect={selectOption}
        onClose={closeSheet}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { alignItems: 'center', gap: SPACING.sm, paddingBottom: SPACING.sm },
  divider: { width: 1, height: 20 }
});
