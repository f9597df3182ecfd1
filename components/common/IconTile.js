import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import Icon from './Icon';

export default function IconTile({ icon, color }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.tile, { backgroundColor: colors.tile }]}>
      <Icon name={icon} size={20} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 40,
    height: 40,
    borderRadius: RADIUS.tile
  }
});
