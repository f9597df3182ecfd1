import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { usePaneShape } from '../../hooks/usePaneShape';
import { SIMULATIONS } from '../../libs/color/colorVision';
import { listHexes } from '../../libs/color/hex';
import { separateColors } from '../../libs/insights/separateColors';
import { isSeparated } from '../../libs/insights/similarPairs';
import Button from '../common/Button';
import Card from '../common/Card';
import ConfirmSheet from '../common/ConfirmSheet';
import Notice from '../common/Notice';
import Section from '../common/Section';
import RepairSheet from './RepairSheet';
import SimulationRow from './SimulationRow';

export default function ColorVisionSection({ colors, onEdit }) {
  const { t } = useTranslation();
  const { isNarrow } = usePaneShape();
  const [repairedHexes, setRepairedHexes] = useState(null);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const hexes = listHexes(colors);
  const closeSheet = () => setIsSheetVisible(false);

  function repairColors() {
    setRepairedHexes(separateColors(hexes));
    setIsSheetVisible(true);
  }

  function openEditor() {
    closeSheet();
    onEdit(repairedHexes ?? hexes);
  }

  return (
    <Section title={t('insights.vision.title')} footnote={t('insights.vision.note')}>
      <Card style={styles.card}>
        {SIMULATIONS.map((simulation) => (
          <SimulationRow key={simulation} colors={colors} simulation={simulation} />
        ))}
        {isSeparated(hexes) ? (
          <Notice tone="success" message={t('insights.repair.notNeeded')} />
        ) : (
          <Button
            isCompact
            variant="secondary"
            icon={isNarrow ? undefined : 'color-wand-outline'}
            style={styles.button}
            title={t('insights.repair.action')}
            onPress={repairColors}
          />
        )}
      </Card>
      {repairedHexes ? (
        <RepairSheet
          isVisible={isSheetVisible}
          colors={colors}
          repairedHexes={repairedHexes}
          onConfirm={openEditor}
          onClose={closeSheet}
        />
      ) : (
        <ConfirmSheet
          isVisible={isSheetVisible}
          title={t('insights.repair.failedTitle')}
          message={t('insights.repair.failedMessage')}
          confirmTitle={t('common.openInEditor')}
          onConfirm={openEditor}
          onClose={closeSheet}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg },
  button: { paddingHorizontal: SPACING.sm }
});
