import { ROUTES } from '../constants/routes';
import { showErrorToast } from '../hooks/toast';
import { createLink } from '../libs/links';
import { findUnusedName } from '../libs/palette/names';

function openBrowseWithError({ navigation }, message) {
  navigation.openScreen(ROUTES.browse);
  showErrorToast(message);
}

function openPaletteById(context, { id }) {
  const { container, navigation, t } = context;
  if (container.paletteStore.getState().palettesById.has(id)) navigation.openPalette(id);
  else openBrowseWithError(context, t('links.paletteNotFound'));
}

function openRandomPalette({ container, navigation }) {
  const palettes = container.listDefaultPalettes();
  navigation.openPalette(palettes[Math.floor(Math.random() * palettes.length)].id);
}

async function savePhotoPalette({ container, navigation, t }, uri) {
  try {
    const draft = await container.photos.createDraftFromPhoto(uri);
    const { userPalettes, savePalette } = container.paletteStore.getState();
    const name = findUnusedName(userPalettes, (number) => t('common.untitled', { number }));
    const palette = await savePalette({ ...draft, name });
    navigation.openPalette(palette.id);
  } catch (error) {
    showErrorToast(t([`photo.errors.${error.code}`, 'common.writeFailed']));
  }
}

function openPhoto(context, { uri = '', save }) {
  const { container, navigation, t } = context;
  if (!container.services.photoFiles.isInAppContainer(uri)) {
    openBrowseWithError(context, t('links.photoRejected'));
  } else if (save === '1') {
    navigation.openScreen(ROUTES.browse);
    savePhotoPalette(context, uri);
  } else {
    navigation.openScreen(ROUTES.create, { mode: 'photo', photoUri: uri });
  }
}

/** What each `fandeck://<action>` link does. Widgets, shortcuts and system search all use these. */
const LINK_ACTIONS = {
  palette: openPaletteById,
  random: openRandomPalette,
  photo: openPhoto,
  browse: ({ navigation }) => navigation.openScreen(ROUTES.browse),
  create: ({ navigation }) => navigation.openScreen(ROUTES.create),
  ambient({ container, navigation }) {
    container.canvasStore.getState().selectDefaultList();
    navigation.openCanvas();
    navigation.openScreen(ROUTES.ambient);
  },
  camera({ navigation }) {
    navigation.openScreen(ROUTES.create, { mode: 'photo' });
    navigation.openScreen(ROUTES.camera);
  },
  import({ navigation }, parameters) {
    navigation.openScreen(ROUTES.importReview, { text: createLink('import', parameters) });
  }
};

/** `context` is `{ container, navigation, t }`. */
export function openLink({ action, parameters }, context) {
  if (Object.hasOwn(LINK_ACTIONS, action)) LINK_ACTIONS[action](context, parameters);
  else openBrowseWithError(context, context.t('links.unknown'));
}

/** Every link closes the screens above the tabs. Only a new photo replaces the Create tab's draft. */
export function isDraftDiscardedByLink(draft, { action, parameters }) {
  if (draft.routeName !== ROUTES.create) return true;
  return action === 'camera' || (action === 'photo' && parameters.save !== '1');
}
