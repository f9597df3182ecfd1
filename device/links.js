// Native code holds each incoming link until it is taken here, and an event only triggers a take.
// A link is therefore delivered exactly once, whether it arrives before or after JavaScript starts.
import { requireNativeModule } from 'expo';
import { File, Paths } from 'expo-file-system';
import * as Linking from 'expo-linking';
import * as Sharing from 'expo-sharing';
import { Platform } from 'react-native';
import { createLink, parseLink } from '../libs/links';
import { registerQuickActions } from './quickActions';

// Holds the links of quick actions, Spotlight results and App Intents.
const FandeckLinks = requireNativeModule('FandeckLinks');

// Expo's libraries use the app's scheme for these hosts.
const LIBRARY_HOSTS = ['expo-sharing', 'expo-development-client'];

let isCopyingSharedPhoto = false;

function takeDeepLink() {
  const url = Linking.getLinkingURL();
  if (!url) return null;
  Linking.clearInitialURL();
  const link = parseLink(url);
  return link && !LIBRARY_HOSTS.includes(link.action) ? url : null;
}

async function takeSharedPhotoLink() {
  const hasSharedPhoto = Platform.OS === 'android' && Sharing.getSharedPayloads().length > 0;
  if (!hasSharedPhoto || isCopyingSharedPhoto) return null;

  isCopyingSharedPhoto = true;
  const photoFile = new File(Paths.cache, `shared-photo-${Date.now()}`);
  try {
    const [{ contentUri }] = await Sharing.getResolvedSharedPayloadsAsync();
    // clearSharedPayloads deletes the file at contentUri.
    await new File(contentUri).copy(photoFile);
  } catch (error) {
    // The link is still delivered, so that Photo mode shows its error for an unreadable file.
    console.warn('Copying the shared photo failed', error);
  }
  Sharing.clearSharedPayloads();
  isCopyingSharedPhoto = false;
  return createLink('photo', { uri: photoFile.uri });
}

async function takePendingUrl() {
  const urls = await Promise.all([
    FandeckLinks.takePendingLink(),
    takeSharedPhotoLink(),
    takeDeepLink()
  ]);
  return urls.find(Boolean) ?? null;
}

export const links = {
  getInitialUrl: takePendingUrl,

  subscribe(listener) {
    async function deliverPendingUrl() {
      const url = await takePendingUrl();
      if (url) listener(url);
    }

    // Android needs an activity to register shortcuts, so this cannot run on import.
    registerQuickActions().catch((error) => console.warn('registerQuickActions failed', error));

    const subscriptions = [
      Linking.addEventListener('url', deliverPendingUrl),
      FandeckLinks.addListener('onPendingLink', deliverPendingUrl)
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }
};
