export const TAB_ROUTES = {
  browse: 'Browse',
  palette: 'Palette',
  create: 'Create',
  library: 'Library',
  guide: 'Guide'
};

/** Screens above the tabs. In split view they open beside the canvas. */
export const DETAIL_ROUTES = {
  pack: 'Pack',
  insights: 'Insights',
  codeExport: 'CodeExport',
  pdfBuilder: 'PdfBuilder',
  importReview: 'ImportReview',
  signIn: 'SignIn',
  help: 'Help',
  widgets: 'Widgets',
  privacy: 'Privacy',
  credits: 'Credits'
};

/** Screens that cover the whole window, in split view too. */
export const FULL_SCREEN_ROUTES = {
  editor: 'Editor',
  ambient: 'Ambient',
  camera: 'Camera'
};

export const NAVIGATORS = { main: 'Main', tabs: 'Tabs' };

export const ROUTES = { ...TAB_ROUTES, ...DETAIL_ROUTES, ...FULL_SCREEN_ROUTES };
