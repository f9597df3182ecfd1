import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SIZES, SPACING } from '../../constants/theme';
import BarTitle from '../common/BarTitle';
import Button from '../common/Button';
import FloatingBar from '../common/FloatingBar';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';

export default function EditorTopBar({ name, onCancel, onRename, onSave }) {
  const { t } = useTranslation();
  return (
    <FloatingBar edge="top" style={styles.bar}>
      <Button isCompact variant="plain" title={t('common.cancel')} onPress={onCancel} />
      <Touchable
        label={t('editor.name.renamePaletteLabel', { name })}
        onPress={onRename}
        style={styles.nameButton}
      >
        <BarTitle style={styles.name}>{name}</BarTitle>
        <Icon name="create-outline" size={16} color="textSecondary" />
      </Touchable>
      <Button isCompact title={t('common.save')} onPress={onSave} />
    </FloatingBar>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: SPACING.xs },
  nameButton: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minHeight: SIZES.touchTarget,
    paddingRight: SPACING.sm
  },
  name: { textAlign: 'center' }
});
