import * as QuickActions from 'expo-quick-actions';
import { Platform } from 'react-native';
import { createLink } from '../libs/links';
import widgetText from '../locales/en/widget.json';

const ICONS_BY_ACTION = {
  ambient: { ios: 'symbol:play.circle', android: 'shortcut_ambient' },
  create: { ios: 'symbol:plus', android: 'shortcut_create' },
  camera: { ios: 'symbol:camera', android: 'shortcut_camera' },
  random: { ios: 'symbol:shuffle', android: 'shortcut_random' }
};

/** The id of each action is its link, which the FandeckLinks module reads at launch. */
export function registerQuickActions() {
  return QuickActions.setItems(
    Object.entries(ICONS_BY_ACTION).map(([action, icons]) => ({
      id: createLink(action),
      title: widgetText.quickActions[action],
      icon: Platform.select(icons)
    }))
  );
}
