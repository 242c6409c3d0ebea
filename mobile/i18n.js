import 'intl-pluralrules';
import { getLocales, useLocales } from 'expo-localization';
import { changeLanguage, use as addPlugin } from 'i18next';
import { useEffect } from 'react';
import { initReactI18next } from 'react-i18next';
import * as en from './src/locales/en';
import * as fr from './src/locales/fr';

const resources = { en, fr };

/** The user's first language that the app speaks. Its region stays, for numbers and dates. */
const pickLocale = (locales) =>
  locales.find(({ languageCode }) => languageCode in resources)?.languageTag ?? 'en';

addPlugin(initReactI18next).init({
  resources,
  lng: pickLocale(getLocales()),
  fallbackLng: 'en',
  defaultNS: 'common',
  // React shows values as text already.
  interpolation: { escapeValue: false },
});

/** Android changes its language without restarting the app. */
export function useDeviceLanguage() {
  const locale = pickLocale(useLocales());
  useEffect(() => {
    changeLanguage(locale);
  }, [locale]);
}
