/** Subsets of the app's fonts, written by `npm run generate:pdf-fonts`. */
export const PDF_FONT_ASSETS = {
  title: require('../assets/fonts/pdf-bricolage-grotesque.ttf'),
  text: require('../assets/fonts/pdf-inter.ttf'),
  mono: require('../assets/fonts/pdf-jetbrains-mono.ttf')
};
