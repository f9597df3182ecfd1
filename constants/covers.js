/** The four blade colors of each pack's fan. A starter pack's id is also its mood. */
export const PACK_COVERS = {
  warm: ['#7B3B56', '#C97B63', '#E9B44C', '#F7EBD4'],
  cool: ['#3E7C93', '#7FB7BE', '#BFE0DD', '#EAF4F3'],
  vibrant: ['#5B2A9D', '#E83F8C', '#FF8A3D', '#FFD84D'],
  neutral: ['#7A7365', '#B5A58E', '#DDD2BE', '#F4EFE6'],
  dark: ['#0F1A1C', '#23332D', '#46593B', '#849553'],
  'sanzo-wada': ['#1C4286', '#00978D', '#F37F94', '#EBD3A2'],
  'maps-and-charts': ['#3288BD', '#66C2A5', '#FDAE61', '#FEE08B'],
  'interface-scales': ['#312E81', '#4F46E5', '#818CF8', '#C7D2FE']
};

/** The color count filter illustrates each count with a prefix of these colors. */
export const COLOR_COUNT_SAMPLE = [
  '#1E4D6B',
  '#2A8C8C',
  '#8CC7A1',
  '#F6C667',
  '#EE8F4B',
  '#D9534A',
  '#9C2F55',
  '#4E1F4A',
  '#7C6BB5',
  '#B9C4EE'
];
