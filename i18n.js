import { createInstance } from 'i18next';
import { en } from './locales/en';

export const i18n = createInstance();

i18n.init({
  lng: 'en',
  resources: { en: { translation: en } },
  // React Native renders strings as text, so HTML escaping would show as entities.
  interpolation: { escapeValue: false }
});
