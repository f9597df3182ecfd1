import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme';
import { showErrorToast } from '../../hooks/toast';
import { useContainer } from '../../hooks/useContainer';
import { useTheme } from '../../hooks/useTheme';
import Button from '../common/Button';
import Card from '../common/Card';
import Section from '../common/Section';
import Text from '../common/Text';

const STEPS = ['open', 'choose', 'edit'];

/** Explains how to add a widget, and offers to add one of `size` where the launcher allows it. */
export default function AddWidgetSection({ size }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { widget } = useContainer().services;
  const platform = Platform.OS === 'android' ? 'android' : 'ios';

  function requestPin() {
    widget.requestPin(size).catch(() => showErrorToast(t('widget.add.pinFailed')));
  }

  return (
    <Section title={t('widget.add.title')}>
      {widget.isPinSupported() && (
        <Button title={t('widget.add.pin')} icon="add" onPress={requestPin} />
      )}
      <Card style={styles.steps}>
        {STEPS.map((step, index) => (
          <View key={step} accessible style={styles.step}>
            <View style={[styles.number, { backgroundColor: colors.controlBackground }]}>
              <Text variant="smallHeadline">{index + 1}</Text>
            </View>
            <Text variant="small" style={styles.instruction}>
              {t(`widget.add.${platform}.${step}`)}
            </Text>
          </View>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  steps: { gap: SPACING.lg },
  step: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  number: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: SPACING.xxl,
    minHeight: SPACING.xxl,
    borderRadius: RADIUS.capsule
  },
  instruction: { flex: 1 }
});
