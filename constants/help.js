/** The help pages. Texts are in locales/en/guide.json, under `topics` and `tips`. */
export const HELP_TOPICS = {
  gestures: { icon: 'hand-left-outline', tips: ['swipePalette', 'swipeLayout', 'tap', 'hold'] },
  making: { icon: 'color-wand-outline', tips: ['generate', 'photo', 'manual'] },
  exchange: { icon: 'share-outline', tips: ['files', 'code', 'import'] },
  widgets: { icon: 'apps-outline', tips: ['widget', 'quickActions', 'search'] }
};

/** The palettes that the help illustrations show. */
export const SAMPLE_HEXES = {
  harbor: ['#1E3A5F', '#3F7C85', '#F2E2C4', '#F2A65A', '#D1495B'],
  fig: ['#3D1F33', '#7B3A55', '#C97B63', '#E9B44C', '#F6EBD4'],
  triad: ['#E0625A', '#3FA45B', '#6285EE', '#F9CFC9', '#22367A'],
  clayShades: ['#4A2418', '#8C4B36', '#C97B63', '#E8B3A2', '#F9E4DC'],
  hueWheel: [
    '#E0625A',
    '#D6721B',
    '#B58800',
    '#879A1B',
    '#3FA45B',
    '#00A591',
    '#00A0B7',
    '#1A96DE',
    '#6285EE',
    '#9775E3',
    '#BE67C2',
    '#D76091'
  ]
};
