import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RADIUS, SIZES } from '../../constants/theme';
import Icon from './Icon';
import IconButton from './IconButton';
import TextField from './TextField';

export default function SearchField({ placeholder, value, onChangeText, ...props }) {
  const { t } = useTranslation();
  const clearButton = (
    <IconButton
      icon="close-circle"
      size={18}
      color="textSecondary"
      label={t('common.clearSearch')}
      onPress={() => onChangeText('')}
    />
  );
  return (
    <TextField
      role="searchbox"
      label={placeholder}
      isLabelVisible={false}
      placeholder={placeholder}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon name="search" size={19} color="textSecondary" />}
      trailing={value === '' ? null : clearButton}
      fieldStyle={styles.field}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  field: { minHeight: SIZES.touchTarget, borderWidth: 0, borderRadius: RADIUS.capsule }
});
