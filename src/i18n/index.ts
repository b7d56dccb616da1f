import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { fr } from './fr';

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'fr',
  resources: { fr: { translation: fr } },
  initAsync: false,
  // React Native renders strings as text, so escaping would show entities in names such as N'Golo.
  interpolation: { escapeValue: false },
});
