import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import Chip from '../common/Chip';

export default function WidgetSourcePicker({ sources, sourceId, onChange }) {
  return (
    <View style={styles.chips}>
      {sources.map(({ id, name }) => (
        <Chip key={id} title={name} isSelected={id === sourceId} onPress={() => onChange(id)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm }
});
