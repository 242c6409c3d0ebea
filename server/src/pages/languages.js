import { createInstance } from 'i18next';
import Negotiator from 'negotiator';
import { en } from './locales/en.js';
import { fr } from './locales/fr.js';

const resources = { en: { translation: en }, fr: { translation: fr } };

const i18n = createInstance();
// The views escape all that they print, and mail is plain text.
await i18n.init({ resources, fallbackLng: 'en', interpolation: { escapeValue: false } });

export const languageOf = (request) => new Negotiator(request).language(Object.keys(resources)) ?? 'en';

export const translatorFor = (language) => i18n.getFixedT(language);

/** The key of what an input rule says in English. */
export const inputKeyOf = (message) =>
  `input.${Object.keys(en.input).find((key) => en.input[key] === message)}`;
