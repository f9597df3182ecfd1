import { Platform } from 'react-native';

/** Props for the parent of tabs. VoiceOver ignores `tablist`, and announces tabs in a `tabbar`. */
export const TAB_LIST_PROPS = Platform.select({
  ios: { accessibilityRole: 'tabbar', collapsable: false },
  default: { role: 'tablist' }
});
