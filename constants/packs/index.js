import cool from './cool.json';
import dark from './dark.json';
import interfaceScales from './interface-scales.json';
import mapsAndCharts from './maps-and-charts.json';
import neutral from './neutral.json';
import sanzoWada from './sanzo-wada.json';
import vibrant from './vibrant.json';
import warm from './warm.json';

/** Library lists the packs in this order, and Browse interleaves them in it. */
export const PACK_FILES = [
  vibrant,
  warm,
  cool,
  dark,
  neutral,
  sanzoWada,
  mapsAndCharts,
  interfaceScales
];
