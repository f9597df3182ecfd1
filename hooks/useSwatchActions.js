import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useCopyText } from './useCopyText';

/** Returns a swatch's press handler, and one accessibility action for each canvas gesture. */
export function useSwatchActions({ movePage, cycleLayout, openEditor }) {
  const { t } = useTranslation();
  const copyText = useCopyText();

  return useMemo(() => {
    const handlers = {
      nextPalette: () => movePage(1),
      previousPalette: () => movePage(-1),
      nextLayout: () => cycleLayout(1),
      edit: openEditor
    };
    return {
      onPress: (hex) => copyText(hex, { swatch: hex }),
      accessibilityActions: Object.keys(handlers).map((name) => ({
        name,
        label: t(`canvas.actions.${name}`)
      })),
      onAccessibilityAction: (event) => handlers[event.nativeEvent.actionName]()
    };
  }, [movePage, cycleLayout, openEditor, copyText, t]);
}
