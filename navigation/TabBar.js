import { StyleSheet } from 'react-native';
import FloatingBar from '../components/common/FloatingBar';
import IconButton from '../components/common/IconButton';
import { TAB_LIST_PROPS } from '../components/common/tabListProps';
import { ROUTES } from '../constants/routes';

const TAB_ICONS = {
  [ROUTES.browse]: 'albums',
  [ROUTES.palette]: 'color-palette',
  [ROUTES.create]: 'add-circle',
  [ROUTES.library]: 'library',
  [ROUTES.guide]: 'book'
};

export default function TabBar({ state, descriptors, navigation }) {
  function selectTab(route) {
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name, route.params);
  }

  return (
    <FloatingBar edge="bottom" {...TAB_LIST_PROPS}>
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        const icon = TAB_ICONS[route.name];
        return (
          <IconButton
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            label={descriptors[route.key].options.title}
            icon={isSelected ? icon : `${icon}-outline`}
            size={24}
            color={isSelected ? 'accent' : 'text'}
            background={isSelected ? 'accentSoft' : undefined}
            onPress={() => selectTab(route)}
            style={styles.tab}
          />
        );
      })}
    </FloatingBar>
  );
}

const styles = StyleSheet.create({
  tab: { width: 54 }
});
