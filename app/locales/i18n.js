import { createInstance } from 'i18next';
import { en } from './en/index.js';

export const i18n = createInstance();

i18n.init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  interpolation: { escapeValue: false },
});

/** For helpers. Components call `useTranslation`. */
export const t = i18n.t.bind(i18n);
