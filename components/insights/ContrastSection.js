import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { listHexes } from '../../libs/color/hex';
import { countPassingPairs } from '../../libs/insights/contrastRating';
import Section from '../common/Section';
import ContrastGrid from './ContrastGrid';
import ContrastSheet from './ContrastSheet';

export default function ContrastSection({ colors, onEdit }) {
  const { t } = useTranslation();
  // The pair stays set while its sheet slides out.
  const [sheet, setSheet] = useState({ pair: null, isVisible: false });
  const openSheet = useCallback((pair) => setSheet({ pair, isVisible: true }), []);
  const closeSheet = () => setSheet({ ...sheet, isVisible: false });
  const { passingCount, pairCount } = countPassingPairs(listHexes(colors));

  function applyFix(fixedIndex, fixedHex) {
    closeSheet();
    onEdit(colors.map(({ hex }, index) => (index === fixedIndex ? fixedHex : hex)));
  }

  return (
    <Section
      title={t('insights.contrast.title')}
      footnote={t('insights.contrast.summary', { passingCount, count: pairCount })}
    >
      <ContrastGrid colors={colors} onSelectPair={openSheet} />
      {sheet.pair && (
        <ContrastSheet {...sheet} colors={colors} onApplyFix={applyFix} onClose={closeSheet} />
      )}
    </Section>
  );
}
