import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import EmptyState from '../components/common/EmptyState';
import Pane from '../components/common/Pane';
import { SPACING } from '../constants/theme';
import { useWindowLayout } from '../hooks/useWindowLayout';

/** Replaces the whole app. `cause` is 'startup' or 'crash'. */
export default function FailureScreen({ cause, onRetry }) {
  const { t } = useTranslation();
  const { hasHinge, listPane, fullPane } = useWindowLayout();
  return (
    <Pane rect={hasHinge ? listPane : fullPane}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          title={t(`common.failures.${cause}.title`)}
          message={t(`common.failures.${cause}.message`)}
          action={{ title: t('common.retry'), onPress: () => onRetry() }}
        />
      </ScrollView>
    </Pane>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: SPACING.xl }
});
