import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import Chip from './Chip';

/** A single choice among `values`, as chips that wrap. */
export default function ChipGroup({ values, value, getTitle, onChange }) {
  return (
    <View style={styles.group}>
      {values.map((chipValue) => (
        <Chip
          key={chipValue}
          title={getTitle(chipValue)}
          isSelected={chipValue === value}
          onPress={() => onChange(chipValue)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm }
});
